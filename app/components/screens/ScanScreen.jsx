import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { hasLiveCamera } from "../../hooks/labels/useCamera";
import { useLookup, useScanner } from "../../hooks/labels/useScanner";
import { describeProblem } from "../../locales/format";
import Viewfinder from "../camera/Viewfinder";
import Screen, { Page } from "../shell/Screen";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Field, { VERBATIM } from "../ui/Field";
import { OptionSheet } from "../ui/Select";

const QR_ONLY = { barcodeTypes: ["qr"] };

export default function ScanScreen() {
	const { t } = useTranslation();
	const isFocused = useIsFocused();
	const { onScanned, photograph, isBusy, problem } = useScanner();

	return (
		<Screen isHome title={t("Scan")}>
			<Page footer={<Lookup />}>
				<Banner look="error" text={problem && describeProblem(problem)} />
				{hasLiveCamera ? (
					isFocused && <Viewfinder barcodeScannerSettings={QR_ONLY} onBarcodeScanned={onScanned} />
				) : (
					<EmptyState
						icon="qr-code-outline"
						title={t("Open an order from its label")}
						text={t("Take a photo of the code, close enough to fill most of the picture.")}
						action={{
							icon: "camera",
							label: t("Photograph the label"),
							isBusy,
							onPress: photograph,
						}}
					/>
				)}
			</Page>
		</Screen>
	);
}

function Lookup() {
	const { t } = useTranslation();
	const { form, choices, open, closeChoices } = useLookup();

	return (
		<>
			<Field
				{...VERBATIM}
				label={t("Order or job number")}
				keyboardType="numbers-and-punctuation"
				selectTextOnFocus
				onSubmit={form.submit}
				beside={<Button label={t("Open")} isBusy={form.isBusy} onPress={form.submit} />}
				{...form.field("name")}
				error={form.errors.name ?? form.problem}
			/>
			{choices ? (
				<OptionSheet
					title={t("Which order?")}
					options={choices.map(({ id, number, title, reference, customer }) => ({
						value: id,
						label: `#${number} ${title}`,
						detail: [reference, customer].filter(Boolean).join(" · "),
					}))}
					onPick={open}
					onClose={closeChoices}
				/>
			) : null}
		</>
	);
}

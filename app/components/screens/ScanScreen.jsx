import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/forms/useForm";
import { useScanner } from "../../hooks/labels/useScanner";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeProblem } from "../../locales/format";
import { findByNumber } from "../../stores/orders";
import Viewfinder from "../camera/Viewfinder";
import Screen, { Page } from "../shell/Screen";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Field from "../ui/Field";

const QR_ONLY = { barcodeTypes: ["qr"] };

export default function ScanScreen({ navigation }) {
	const { t } = useTranslation();
	const workshop = useWorkshop();
	const { onScanned, problem } = useScanner();
	const form = useForm({
		initialValues: { number: "" },
		read({ number }) {
			const [, digits] = /^#?\s*(\d{1,9})$/.exec(number.trim()) ?? [];
			return digits
				? { value: Number(digits) }
				: { problems: [{ field: "number", message: t("Enter the digits after the #") }] };
		},
		async onSubmit(number, { resetForm }) {
			const { card_id: id } = await findByNumber(workshop.id, number);
			resetForm();
			navigation.navigate("Card", { id });
		},
	});

	const byNumber = (
		<Field
			label={t("Order number")}
			inputMode="numeric"
			onSubmit={form.submit}
			beside={<Button label={t("Open")} isBusy={form.isBusy} onPress={form.submit} />}
			{...form.field("number")}
			error={form.errors.number ?? form.problem}
		/>
	);
	return (
		<Screen isHome title={t("Scan")}>
			<Page footer={byNumber}>
				<Banner look="error" text={problem && describeProblem(problem)} />
				{useIsFocused() && (
					<Viewfinder barcodeScannerSettings={QR_ONLY} onBarcodeScanned={onScanned} />
				)}
			</Page>
		</Screen>
	);
}

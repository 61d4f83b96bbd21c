import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStationLinkForm } from "../../hooks/station/useEnrolment";
import Button from "../ui/Button";
import Field, { VERBATIM } from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import ScanButton from "./ScanButton";

/** A station's link opens in a browser, so the installed app is given it by hand. */
export default function PastedStation() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isOpen, setIsOpen] = useState(false);

	const form = useStationLinkForm((token) => {
		setIsOpen(false);
		navigation.navigate("Enrol", { token });
	});

	return (
		<>
			<Button kind="quiet" label={t("Set up a station")} onPress={() => setIsOpen(true)} />
			{isOpen && (
				<FormSheet
					form={form}
					title={t("Set up a station")}
					action={t("Open")}
					onClose={() => setIsOpen(false)}
				>
					<Field
						label={t("Station link")}
						inputMode="url"
						{...VERBATIM}
						beside={<ScanButton onScanned={(text) => form.set("link", text)} />}
						{...form.field("link")}
					/>
				</FormSheet>
			)}
		</>
	);
}

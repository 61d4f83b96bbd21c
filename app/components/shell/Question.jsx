import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useOverlays } from "../../stores/useOverlays";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

export default function Question({ screenKey }) {
	const { t } = useTranslation();
	const question = useOverlays((overlays) => overlays.question);
	// Leaving the screen that asked is a no.
	useEffect(() => () => useOverlays.getState().question?.answer(false), [screenKey]);
	if (!question) return null;
	const { title, text, yes, no, isDestructive, answer } = question;
	return (
		<Sheet
			title={title}
			onClose={() => answer(false)}
			footer={
				<>
					<Button grow label={no ?? t("Cancel")} onPress={() => answer(false)} />
					<Button
						grow
						kind={isDestructive ? "danger" : "main"}
						label={yes}
						onPress={() => answer(true)}
					/>
				</>
			}
		>
			{text ? <Text>{text}</Text> : null}
		</Sheet>
	);
}

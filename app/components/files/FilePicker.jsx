import { useTranslation } from "react-i18next";
import { usePickedFiles } from "../../hooks/files/usePickedFiles";
import Button from "../ui/Button";
import { Row, Stack } from "../ui/Layout";
import { WaitingFile } from "./FileRows";

/** Files for an order that does not exist yet: picked, dropped or pasted. `value` is their list. */
export default function FilePicker({ value, onChange }) {
	const { t } = useTranslation();
	const { pick, isHovering } = usePickedFiles((added) => onChange([...value, ...added]));

	return (
		<Stack gap="xs">
			{value.map((file) => (
				<WaitingFile
					key={file.uri}
					name={file.name}
					onRemove={() => onChange(value.filter((other) => other !== file))}
				/>
			))}
			<Row>
				<Button
					icon="attach"
					label={isHovering ? t("Drop to add") : t("Add files")}
					onPress={pick}
				/>
			</Row>
		</Stack>
	);
}

import { useTranslation } from "react-i18next";
import Button, { IconButton } from "../ui/Button";
import { Row, Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";

export default function NewFiles({ files }) {
	const { t } = useTranslation();

	return (
		<Stack gap="xs">
			{files.picked.map((file) => (
				<ListRow
					isQuiet
					key={file.uri}
					icon="document-outline"
					title={file.name}
					trailing={
						<IconButton
							icon="close"
							tone="muted"
							label={t("Remove {{name}}", { name: file.name })}
							onPress={() => files.remove(file)}
						/>
					}
				/>
			))}
			<Row>
				<Button icon="attach" label={t("Add files")} onPress={files.pick} />
			</Row>
		</Stack>
	);
}

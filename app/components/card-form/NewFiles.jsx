import { useTranslation } from "react-i18next";
import FilePicker from "../files/FilePicker";
import Labelled from "../ui/Labelled";
import Toggle from "../ui/Toggle";

export default function NewFiles({ files, original }) {
	const { t } = useTranslation();

	return (
		<>
			{files.drawings.length > 0 && (
				<Labelled label={t("Bring from order #{{number}}", { number: original.number })}>
					{files.drawings.map((file) => (
						<Toggle
							key={file.id}
							label={file.filename}
							value={files.brought.includes(file)}
							onChange={(isOn) => files.bring(file, isOn)}
						/>
					))}
				</Labelled>
			)}
			<FilePicker value={files.picked} onChange={files.setPicked} />
		</>
	);
}

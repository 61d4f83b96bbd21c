import { useState } from "react";
import { useTranslation } from "react-i18next";
import { canUseCamera, useAttach, useUploads } from "../../hooks/files/useFileActions";
import PhotoSheet from "../camera/PhotoSheet";
import { Page } from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { Row, Stack } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import { FileRow, UploadRow } from "./FileRows";

export default function FilesTab({ card, entry }) {
	const { t } = useTranslation();
	const uploads = useUploads(card);
	const { attach, pickAndAttach, isBusy } = useAttach(card);
	const [isCameraOpen, setIsCameraOpen] = useState(false);
	// Over plain HTTP a phone's browser offers its camera in the file picker.
	const takePhoto = () => (canUseCamera ? setIsCameraOpen(true) : pickAndAttach());

	const buttons = (
		<Row wrap>
			<Button
				grow
				kind="main"
				icon="camera"
				label={t("Take a photo")}
				isBusy={isBusy}
				onPress={takePhoto}
			/>
			<Button grow icon="attach" label={t("Pick a file")} onPress={() => pickAndAttach()} />
		</Row>
	);
	return (
		<Page footer={!card.board.archived && buttons}>
			<Stack gap="sm">
				{uploads.map((item) => (
					<UploadRow isCard key={item.id} item={item} />
				))}
				<Loaded entry={entry}>
					{({ items }) =>
						items.length + uploads.length === 0 ? (
							<EmptyState
								icon="images-outline"
								title={t("No files yet")}
								text={t("Add photos, drawings or any file of up to 25 MB.")}
							/>
						) : (
							items.map((file) => <FileRow isCard key={file.id} file={file} />)
						)
					}
				</Loaded>
			</Stack>
			{isCameraOpen && (
				<PhotoSheet onPhoto={(photo) => attach([photo])} onClose={() => setIsCameraOpen(false)} />
			)}
		</Page>
	);
}

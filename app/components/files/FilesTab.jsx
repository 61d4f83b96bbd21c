import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useAttach, useUploads } from "../../hooks/files/useFileActions";
import { hasLiveCamera, snap } from "../../hooks/labels/useCamera";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { attachments } from "../../stores/attachments";
import PhotoSheet from "../camera/PhotoSheet";
import { Page } from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { Row, Stack } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import Text from "../ui/Text";
import { FileCard, UploadRow } from "./FileRows";

export default function FilesTab({ card }) {
	const { t } = useTranslation();
	const entry = useEntry(attachments, card.id);
	const isDesk = useIsDesk();
	const uploads = useUploads(card);
	const { attach, pickAndAttach, isBusy } = useAttach(card);
	const [isCameraOpen, setIsCameraOpen] = useState(false);

	const attachPhoto = (photo) => attach([photo]);
	const takePhoto = () => (hasLiveCamera ? setIsCameraOpen(true) : snap(attachPhoto));

	const camera = { icon: "camera", label: t("Take a photo"), onPress: takePhoto };
	const picker = { icon: "attach", label: t("Pick a file"), onPress: () => pickAndAttach() };
	const [first, second] = isDesk ? [picker, camera] : [camera, picker];

	const buttons = (
		<Row wrap>
			<Button grow={!isDesk} kind="main" isBusy={isBusy} {...first} />
			<Button grow={!isDesk} {...second} />
			{isDesk && (
				<Text size="small" tone="muted">
					{t("Or drop or paste files here")}
				</Text>
			)}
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
							items.map((file) => (
								<FileCard key={file.id} file={file} isReadOnly={card.board.archived} />
							))
						)
					}
				</Loaded>
			</Stack>
			{isCameraOpen && <PhotoSheet onPhoto={attachPhoto} onClose={() => setIsCameraOpen(false)} />}
		</Page>
	);
}

import { useTranslation } from "react-i18next";
import { RADIUS, SPACE } from "../../constants/Theme";
import { useOpenFile, useSaveFile } from "../../hooks/files/useOpenFile";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useRemoval } from "../../hooks/thread/useRemoval";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant, formatNumber } from "../../locales/format";
import { removeFile } from "../../stores/attachments";
import QueuedState from "../thread/QueuedState";
import Banner from "../ui/Banner";
import { IconButton } from "../ui/Button";
import { Row, Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Menu from "../ui/Menu";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import FileViewer from "./FileViewer";
import Thumbnail from "./Thumbnail";

/** A file in the list of an order's files, with what else can be done with it. */
export function FileCard({ file, isReadOnly }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [save] = useSaveFile(file);
	const removal = useRemoval({
		authorId: file.uploaded_by,
		question: t("Remove {{name}}?", { name: file.filename }),
		remove: () => removeFile(file),
	});

	const download = { label: t("Download"), icon: "download-outline", onPress: save };
	return (
		<Row gap="none" style={styles.card}>
			<Stack grow>
				<FileRow file={file} />
			</Stack>
			<Menu
				label={t("More for {{name}}", { name: file.filename })}
				items={[download, !isReadOnly && removal]}
			/>
		</Row>
	);
}

/** One that `isBrief` leaves out who added it and when. */
export function FileRow({ file, isBrief }) {
	const styles = useStyles();
	const { zone, nameOf } = useWorkshop();
	const { open, close, isViewing, isBusy } = useOpenFile(file);
	const origin = isBrief ? [] : [nameOf(file.uploaded_by), formatInstant(file.created_at, zone)];

	return (
		<>
			<Touchable style={styles.row} onPress={open}>
				<Thumbnail file={file} isBusy={isBusy} style={styles.thumbnail} />
				<Stack gap="none" style={styles.words}>
					<Text bold>{file.filename}</Text>
					<Text size="small" tone="muted">
						{[formatSize(file.size_bytes), ...origin].join(" · ")}
					</Text>
				</Stack>
			</Touchable>
			{isViewing && <FileViewer file={file} onClose={close} />}
		</>
	);
}

const formatSize = (bytes) =>
	bytes < 2 ** 20
		? `${Math.ceil(bytes / 2 ** 10)} kB`
		: `${formatNumber(Number((bytes / 2 ** 20).toFixed(1)))} MB`;

export const UploadRow = ({ item, isCard }) => (
	<ListRow isCard={isCard} icon="cloud-upload-outline" title={item.input.filename}>
		<QueuedState item={item} />
	</ListRow>
);

/** A file that goes with the comment or order that is being written. */
export function WaitingFile({ name, onRemove }) {
	const { t } = useTranslation();
	const button = (
		<IconButton icon="close" label={t("Take out {{name}}", { name })} onPress={onRemove} />
	);

	return <Banner icon="attach" text={name} trailing={button} />;
}

const useStyles = themedStyles(({ colors, touch }) => ({
	card: {
		padding: SPACE.sm,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
	thumbnail: { width: touch.main, height: touch.main, backgroundColor: colors.raised },
	words: { flexShrink: 1 },
}));

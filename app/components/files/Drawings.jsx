import { isPreviewable } from "../../../rules/files.js";
import { RADIUS } from "../../constants/Theme";
import { useOpenFile } from "../../hooks/files/useOpenFile";
import { themedStyles } from "../../hooks/theme/useTheme";
import { Row, Stack } from "../ui/Layout";
import Touchable from "../ui/Touchable";
import { FileRow } from "./FileRows";
import FileViewer from "./FileViewer";
import Thumbnail from "./Thumbnail";

/** `files` to look at: pictures as previews and the rest as rows, each of which opens with a press. */
export default function Drawings({ files = [], isSmall }) {
	const pictures = files.filter(({ mime }) => isPreviewable(mime));
	const others = files.filter((file) => !pictures.includes(file));
	if (files.length === 0) return null;

	return (
		<Stack gap="sm">
			{pictures.length > 0 && (
				<Row wrap>
					{pictures.map((file) => (
						<Preview key={file.id} file={file} isSmall={isSmall} isAlone={pictures.length === 1} />
					))}
				</Row>
			)}
			{others.map((file) => (
				<FileRow isBrief={isSmall} key={file.id} file={file} />
			))}
		</Stack>
	);
}

function Preview({ file, isSmall, isAlone }) {
	const styles = useStyles();
	const { open, close, isViewing } = useOpenFile(file);
	const isWhole = isAlone && !isSmall;

	return (
		<>
			<Touchable
				label={file.filename}
				style={[styles.preview, isWhole ? styles.whole : styles.tile]}
				onPress={open}
			>
				<Thumbnail file={file} resizeMode={isWhole ? "contain" : "cover"} style={styles.picture} />
			</Touchable>
			{isViewing && <FileViewer file={file} onClose={close} />}
		</>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	preview: {
		overflow: "hidden",
		borderRadius: RADIUS.md,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.raised,
	},
	whole: { width: "100%", height: 190 },
	tile: { width: 140, height: 110 },
	picture: { flex: 1, width: "100%", borderRadius: 0 },
}));

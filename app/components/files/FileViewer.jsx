import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Modal } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isPreviewable } from "../../../rules/files.js";
import { SPACE } from "../../constants/Theme";
import { useIsInView } from "../../hooks/common/useIsInView";
import { usePdfPage, usePicture, useSaveFile } from "../../hooks/files/useOpenFile";
import { themedStyles, useTheme } from "../../hooks/theme/useTheme";
import { describeProblem } from "../../locales/format";
import { addressOf } from "../../stores/attachments";
import Banner from "../ui/Banner";
import Button, { IconButton } from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { layout, Row, Stack } from "../ui/Layout";
import Text, { Heading } from "../ui/Text";
import ZoomablePicture from "./ZoomablePicture";

/** A picture or a PDF over the whole screen. */
export default function FileViewer({ file, onClose }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { top, right, bottom, left } = useSafeAreaInsets();
	const [problem, setProblem] = useState(null);
	const [save, isSaving] = useSaveFile(file, setProblem);
	if (!useIsInView()) return null;

	const clearOfBars = {
		paddingTop: top,
		paddingRight: right,
		paddingBottom: bottom,
		paddingLeft: left,
	};
	return (
		<Modal
			aria-label={file.filename}
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={["portrait", "landscape"]}
			onRequestClose={onClose}
		>
			<Stack grow gap="none" style={[styles.page, clearOfBars]}>
				<Row gap="xs" style={styles.head}>
					<IconButton icon="close" label={t("Close")} onPress={onClose} />
					<Heading grow lines={1}>
						{file.filename}
					</Heading>
					<Button
						kind="quiet"
						icon="download-outline"
						label={t("Download")}
						isBusy={isSaving}
						onPress={save}
					/>
				</Row>
				<Banner look="error" text={problem && describeProblem(problem)} />
				{isPreviewable(file.mime) ? <Picture file={file} /> : <Pdf file={file} />}
			</Stack>
		</Modal>
	);
}

function Picture({ file }) {
	const { hasFailed, picture } = usePicture(file, addressOf(file));
	return hasFailed ? <NotShown /> : <ZoomablePicture label={file.filename} picture={picture} />;
}

function Pdf({ file }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const [page, setPage] = useState(1);
	const { uri, pageCount, error } = usePdfPage(file, page);

	if (error) return <NotShown problem={error.reason && error} />;
	if (!pageCount)
		return <ActivityIndicator aria-label={t("Loading")} color={colors.brand} style={layout.grow} />;

	const turn = (pages) => setPage(Math.min(pageCount, Math.max(1, page + pages)));
	return (
		<ZoomablePicture label={file.filename} picture={{ source: uri ? { uri } : undefined }}>
			{pageCount > 1 && (
				<>
					<IconButton
						isRepeatable
						icon="chevron-back"
						label={t("Previous page")}
						onPress={() => turn(-1)}
					/>
					<Text role="status">{t("Page {{page}} of {{pageCount}}", { page, pageCount })}</Text>
					<IconButton
						isRepeatable
						icon="chevron-forward"
						label={t("Next page")}
						onPress={() => turn(1)}
					/>
				</>
			)}
		</ZoomablePicture>
	);
}

function NotShown({ problem }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="document-outline"
			title={t("This file cannot be shown here")}
			text={problem ? describeProblem(problem) : t("Check the connection, or download it.")}
		/>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	page: { backgroundColor: colors.raised },
	head: { padding: SPACE.xs },
}));

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { isPreviewable } from "../../../rules/files.js";
import { RADIUS, TOUCH } from "../../constants/Theme";
import { useDownload } from "../../hooks/files/useFileActions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant, formatNumber } from "../../locales/format";
import { addressOf, attachments } from "../../stores/attachments";
import QueuedState from "../thread/QueuedState";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import { Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Meter from "../ui/Meter";
import Sheet from "../ui/Sheet";

const formatSize = (bytes) =>
	bytes < 2 ** 20
		? `${Math.ceil(bytes / 2 ** 10)} kB`
		: `${formatNumber(Number((bytes / 2 ** 20).toFixed(1)))} MB`;

/** A picture opens in a preview, and any other file downloads. */
export function FileRow({ file, isCard }) {
	const { t } = useTranslation();
	const { zone, nameOf } = useWorkshop();
	const [isOpen, setIsOpen] = useState(false);
	const [download, isBusy] = useDownload(file);
	const isPicture = isPreviewable(file.mime);
	// A picture that fails to load has most likely outlived its link.
	const [refreshed, setRefreshed] = useState(null);
	const picture = {
		source: { uri: addressOf(file) },
		onError() {
			if (refreshed !== file.url) attachments.invalidate(file.card_id);
			setRefreshed(file.url);
		},
	};
	return (
		<>
			<ListRow
				isCard={isCard}
				icon={isPicture ? "image-outline" : "document-outline"}
				title={file.filename}
				detail={[
					formatSize(file.size_bytes),
					nameOf(file.uploaded_by),
					formatInstant(file.created_at, zone),
				].join(" · ")}
				trailing={
					isPicture ? (
						<Image aria-hidden style={styles.thumbnail} {...picture} />
					) : (
						<Icon name={isBusy ? "hourglass-outline" : "download-outline"} tone="brand" />
					)
				}
				onPress={isPicture ? () => setIsOpen(true) : download}
			/>
			{isOpen && (
				<Sheet
					title={file.filename}
					onClose={() => setIsOpen(false)}
					footer={
						<Button
							grow
							icon="download-outline"
							label={t("Download")}
							isBusy={isBusy}
							onPress={download}
						/>
					}
				>
					<Image
						accessibilityLabel={file.filename}
						resizeMode="contain"
						style={styles.preview}
						{...picture}
					/>
				</Sheet>
			)}
		</>
	);
}

export function UploadRow({ item, isCard }) {
	return (
		<ListRow isCard={isCard} icon="cloud-upload-outline" title={item.input.filename}>
			<Stack gap="xs">
				{item.progress != null && <Meter label={item.input.filename} share={item.progress} />}
				<QueuedState item={item} />
			</Stack>
		</ListRow>
	);
}

const styles = StyleSheet.create({
	thumbnail: { width: TOUCH.main, height: TOUCH.main, borderRadius: RADIUS.sm },
	preview: { width: "100%", height: 420 },
});

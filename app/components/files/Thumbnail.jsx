import { Image, StyleSheet } from "react-native";
import { isPdf, isPreviewable } from "../../../rules/files.js";
import { RADIUS } from "../../constants/Theme";
import { usePicture } from "../../hooks/files/useOpenFile";
import { thumbnailOf } from "../../stores/attachments";
import Icon from "../ui/Icon";
import { View } from "../ui/primitives";

/** A picture's small version, or an icon for any other file. */
export default function Thumbnail({ file, isBusy, resizeMode, style }) {
	const { hasFailed, picture } = usePicture(file, thumbnailOf(file));
	const isPicture = isPreviewable(file.mime);

	if (isPicture && !hasFailed)
		return <Image aria-hidden resizeMode={resizeMode} style={[styles.frame, style]} {...picture} />;

	const kind = isPdf(file) ? "document-text-outline" : "document-outline";
	const icon = isPicture ? "image-outline" : kind;
	return (
		<View style={[styles.frame, style]}>
			<Icon name={isBusy ? "hourglass-outline" : icon} size={26} tone="brand" />
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.sm },
});

import { useTranslation } from "react-i18next";
import { RADIUS, SPACE } from "../../constants/Theme";
import { useDropOnCard } from "../../hooks/files/useDroppedFiles";
import { themedStyles } from "../../hooks/theme/useTheme";
import Icon from "../ui/Icon";
import { Stack } from "../ui/Layout";
import Text from "../ui/Text";

/** Adds dropped and pasted files to `card`. While one is dragged, it covers its parent to say so. */
export default function FileDrop({ card }) {
	const { t } = useTranslation();
	const styles = useStyles();
	if (!useDropOnCard(card)) return null;

	return (
		<Stack style={styles.cover}>
			<Icon name="cloud-upload-outline" size={40} tone="brand" />
			<Text bold size="lead">
				{t("Drop to add to #{{number}}", { number: card.number })}
			</Text>
		</Stack>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	cover: {
		position: "absolute",
		inset: SPACE.sm,
		zIndex: 1,
		alignItems: "center",
		justifyContent: "center",
		pointerEvents: "none",
		borderRadius: RADIUS.xl,
		borderWidth: 2,
		borderStyle: "dashed",
		borderColor: colors.brand,
		backgroundColor: colors.brandTint,
	},
}));

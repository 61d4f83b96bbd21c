import { useTranslation } from "react-i18next";
import { RADIUS } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { describeProblem } from "../../locales/format";
import EmptyState from "./EmptyState";
import { layout, Reading } from "./Layout";
import { View } from "./primitives";

/** Gives its child function an entry's data, and until then shows a skeleton or what went wrong. */
export default function Loaded({ entry, skeleton = <Skeleton />, children }) {
	const { t } = useTranslation();
	const { data, error, reload } = entry;
	if (data) return children(data);
	if (!error) return skeleton;
	if (!error.isTemporary)
		return <EmptyState icon="lock-closed-outline" title={describeProblem(error)} />;
	return (
		<EmptyState
			icon="cloud-offline-outline"
			title={t("This could not be loaded")}
			text={describeProblem(error)}
			action={{ label: t("Try again"), onPress: reload }}
		/>
	);
}

function Skeleton() {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Reading role="progressbar" aria-label={t("Loading")} style={layout.padded}>
			{[1, 2, 3].map((line) => (
				<View key={line} style={styles.block} />
			))}
		</Reading>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	block: { height: 88, borderRadius: RADIUS.xl, backgroundColor: colors.raised },
}));

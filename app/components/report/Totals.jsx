import { useTranslation } from "react-i18next";
import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { Row } from "../ui/Layout";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export const groupTitles = (t) => ({
	finished: t("Finished"),
	promised: t("Finished with a promise"),
	on_time: t("Promises kept"),
	missed: t("Promises missed"),
	reworked: t("Reworked"),
	held: t("Were on hold"),
	safe_held: t("Done by the forecast's safe date"),
	stage: t("Time in the stage"),
	person: t("Hours worked"),
});

export default function Totals({ report, onOpen }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const titles = groupTitles(t);
	const { finished, promised, on_time: kept, reworked } = report;

	const totals = {
		finished,
		on_time: t("{{kept}} of {{promised}}", { kept, promised }),
		missed: promised - kept,
		reworked,
		...(report.forecast > 0 && {
			safe_held: t("{{kept}} of {{promised}}", {
				kept: report.safe_held,
				promised: report.forecast,
			}),
		}),
	};

	return (
		<Row wrap style={styles.totals}>
			{Object.entries(totals).map(([group, words]) => (
				<Touchable
					key={group}
					label={`${titles[group]}: ${words}`}
					style={styles.total}
					onPress={() => onOpen(group)}
				>
					<Text bold size="title">
						{words}
					</Text>
					<Text tone="muted">{titles[group]}</Text>
				</Touchable>
			))}
		</Row>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	totals: { alignItems: "stretch" },
	total: {
		flexGrow: 1,
		flexBasis: 140,
		alignItems: "flex-start",
		padding: SPACE.md,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
}));

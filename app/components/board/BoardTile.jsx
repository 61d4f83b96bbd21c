import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RADIUS, SPACE } from "../../constants/Theme";
import { useDeadlineCounts } from "../../hooks/common/useClock";
import { themedStyles } from "../../hooks/theme/useTheme";
import StateCounts from "../deadlines/StateCounts";
import Icon from "../ui/Icon";
import { Row } from "../ui/Layout";
import Pill from "../ui/Pill";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export default function BoardTile({ board, behind }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const counts = useDeadlineCounts(board.deadlines);
	const size = t("{{count}} open orders", { count: board.card_count });

	return (
		<Touchable style={styles.tile} onPress={() => navigation.navigate("Board", { id: board.id })}>
			<Row>
				<Text bold grow size="lead">
					{board.name}
				</Text>
				<Icon name="chevron-forward" size={18} />
			</Row>
			<Text size="small" tone="muted" lines={2}>
				{board.stages.map(({ name }) => name).join(" → ")}
			</Text>
			<Row wrap gap="xs" style={styles.counts}>
				<Pill label={board.archived ? t("Archived") : size} />
				<StateCounts withWords counts={{ ...counts, behind }} />
			</Row>
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	tile: {
		flexGrow: 1,
		gap: 2,
		padding: SPACE.md,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	counts: { marginTop: "auto", paddingTop: SPACE.sm },
}));

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SPACE } from "../../constants/Theme";
import { useDeadlineCounts } from "../../hooks/common/useClock";
import StateCounts from "../deadlines/StateCounts";
import { Row } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Pill from "../ui/Pill";

export default function BoardTile({ board, behind }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const counts = useDeadlineCounts(board.deadlines);
	const size = t("{{count}} open orders", { count: board.card_count });

	return (
		<ListRow
			isCard
			title={board.name}
			detail={board.stages.map(({ name }) => name).join(" → ")}
			onPress={() => navigation.navigate("Board", { id: board.id })}
		>
			<Row wrap gap="xs" style={{ marginVertical: SPACE.sm }}>
				<Pill label={board.archived ? t("Archived") : size} />
				<StateCounts withWords counts={{ ...counts, behind }} />
			</Row>
		</ListRow>
	);
}

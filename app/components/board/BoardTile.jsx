import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDeadlineCounts } from "../../hooks/common/useClock";
import StateCounts from "../deadlines/StateCounts";
import { Row } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Pill from "../ui/Pill";
import { SPACE } from "../../constants/Theme";

export default function BoardTile({ board }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const counts = useDeadlineCounts(board.deadlines);
	return (
		<ListRow
			isCard
			title={board.name}
			detail={board.stages.map(({ name }) => name).join(" → ")}
			onPress={() => navigation.navigate("Board", { id: board.id })}
		>
			<Row wrap gap="xs" style={{ marginTop: SPACE.sm }}>
				<Pill
					label={
						board.archived ? t("Archived") : t("{{count}} open orders", { count: board.card_count })
					}
				/>
				<StateCounts withWords counts={counts} />
			</Row>
		</ListRow>
	);
}

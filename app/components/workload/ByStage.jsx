import { useNavigation } from "@react-navigation/native";
import { useConcernCounts } from "../../hooks/board/useStanding";
import { useIsDrawn } from "../../hooks/common/useIsDrawn";
import { useLoadBy } from "../../hooks/workload/useWorkload";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import ConcernTiles from "../home/ConcernTiles";
import { Page } from "../shell/Screen";
import { Panel, SideBySide } from "../ui/Layout";
import LoadBar, { largestLoad } from "./LoadBar";

// As many as a desk shows without scrolling.
const FIRST_BOARDS = 6;

export default function ByStage({ boards, cards, at }) {
	const navigation = useNavigation();
	const { worksIn } = useWorkshop();
	const counts = useLoadBy("stage_id", cards, at);
	const most = largestLoad(counts);
	const shown = useIsDrawn() ? boards : boards.slice(0, FIRST_BOARDS);

	return (
		<Page>
			<ConcernTiles counts={useConcernCounts(cards, at)} />
			<SideBySide minWidth={400}>
				{shown.map((board) => (
					<Panel key={board.id} title={board.name} gap="sm">
						{board.stages
							.filter(({ id }) => worksIn(id) || counts.has(id))
							.map(({ id, name }) => (
								<LoadBar
									key={id}
									label={name}
									counts={counts.get(id)}
									most={most}
									onPress={() => navigation.navigate("Jobs", { stage: id })}
								/>
							))}
					</Panel>
				))}
			</SideBySide>
		</Page>
	);
}

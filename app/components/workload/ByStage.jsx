import { useNavigation } from "@react-navigation/native";
import { useConcernCounts } from "../../hooks/board/useStanding";
import { useLoadBy } from "../../hooks/workload/useWorkload";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import ConcernTiles from "../home/ConcernTiles";
import { Page } from "../shell/Screen";
import { Panel, SideBySide } from "../ui/Layout";
import LoadBar, { largestLoad } from "./LoadBar";

export default function ByStage({ boards, cards, at }) {
	const navigation = useNavigation();
	const { worksIn } = useWorkshop();
	const counts = useLoadBy("stage_id", cards, at);

	return (
		<Page>
			<ConcernTiles counts={useConcernCounts(cards, at)} />
			<SideBySide minWidth={400}>
				{boards.map((board) => (
					<Panel key={board.id} title={board.name} gap="sm">
						{board.stages
							.filter(({ id }) => worksIn(id) || counts.has(id))
							.map(({ id, name }) => (
								<LoadBar
									key={id}
									label={name}
									counts={counts.get(id)}
									most={largestLoad(counts)}
									onPress={() => navigation.navigate("Jobs", { stage: id })}
								/>
							))}
					</Panel>
				))}
			</SideBySide>
		</Page>
	);
}

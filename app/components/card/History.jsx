import { useTranslation } from "react-i18next";
import { stageName } from "../../../rules/stages.js";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import { Panel } from "../ui/Layout";
import ListRow from "../ui/ListRow";

export default function History({ card }) {
	const { t } = useTranslation();
	const { zone, nameOf } = useWorkshop();

	function describe(move) {
		const stages = {
			from: stageName(card.board, move.from_stage_id),
			to: stageName(card.board, move.to_stage_id),
		};
		return {
			create: t("Created in {{to}}", stages),
			move: move.to_stage_id ? `${stages.from} → ${stages.to}` : t("Done after {{from}}", stages),
			cancel: t("Cancelled in {{from}}", stages),
			reopen: t("Reopened into {{to}}", stages),
			undo: t("Undone, back to {{to}}", stages),
		}[move.kind];
	}

	return (
		<Panel title={t("History")} gap="xs">
			{[...card.moves].reverse().map((move) => (
				<ListRow
					isQuiet
					key={move.id}
					title={describe(move)}
					detail={`${nameOf(move.by_user_id)} · ${formatInstant(move.at, zone)}`}
				/>
			))}
		</Panel>
	);
}

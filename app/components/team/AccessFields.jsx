import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeRole } from "../../locales/format";
import { boardLists } from "../../stores/boards";
import { ChipChoice } from "../ui/Chip";
import { Grid, Panel } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import Text from "../ui/Text";
import Toggle from "../ui/Toggle";

/** Someone who `isAdminAlready` needs no further place as one. */
export function RoleChoice({ value, isAdminAlready, onChange }) {
	const { t } = useTranslation();
	const { ifPlanAllows } = useWorkshop();

	const choose = (role) =>
		role === "admin" && !isAdminAlready
			? ifPlanAllows("admin", () => onChange(role))
			: onChange(role);

	return (
		<>
			<ChipChoice
				label={t("Role")}
				options={["member", "admin"].map((role) => ({ value: role, label: describeRole(role) }))}
				value={value}
				onChange={choose}
			/>
			<Text tone="muted">
				{value === "admin"
					? t("An admin sees everything, and manages boards, the team and the plan.")
					: t("A member sees the stages ticked below, and any order that they hold.")}
			</Text>
		</>
	);
}

/** Every board's stages, to tick. `value` is their ids. */
export function StageChoice({ value, onChange }) {
	const entry = useEntry(boardLists, useWorkshop().id);

	const set = (ids, isOn) =>
		onChange([...value.filter((other) => !ids.includes(other)), ...(isOn ? ids : [])]);

	return (
		<Loaded entry={entry}>
			{({ items }) => (
				<Grid gap="lg">
					{items.map((board) => (
						<BoardStages key={board.id} board={board} chosen={value} onSet={set} />
					))}
				</Grid>
			)}
		</Loaded>
	);
}

function BoardStages({ board, chosen, onSet }) {
	const { t } = useTranslation();
	const all = board.stages.map((stage) => stage.id);

	return (
		<Panel gap="xs" title={board.archived ? `${board.name} · ${t("Archived")}` : board.name}>
			<Toggle
				label={t("All stages")}
				detail={t("Also those added later")}
				name={`${board.name}: ${t("All stages")}`}
				value={all.every((id) => chosen.includes(id))}
				onChange={(isOn) => onSet(all, isOn)}
			/>
			{board.stages.map((stage) => (
				<Toggle
					key={stage.id}
					label={stage.name}
					name={`${board.name}: ${stage.name}`}
					value={chosen.includes(stage.id)}
					onChange={(isOn) => onSet([stage.id], isOn)}
				/>
			))}
		</Panel>
	);
}

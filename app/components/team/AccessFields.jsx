import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeRole } from "../../locales/format";
import { boardLists } from "../../stores/boards";
import Banner from "../ui/Banner";
import { ChipChoice } from "../ui/Chip";
import { Panel } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import Text from "../ui/Text";
import Toggle from "../ui/Toggle";

/** A form's `role` and `stage_ids`. Someone who `isAdminAlready` needs no further place as one. */
export default function AccessFields({ form, isAdminAlready }) {
	const { t } = useTranslation();
	const { id, ifPlanAllows } = useWorkshop();
	const entry = useEntry(boardLists, id);
	const { role, stage_ids: chosen } = form.values;

	const setRole = (next) =>
		next === "admin" && !isAdminAlready
			? ifPlanAllows("admin", () => form.set("role", next))
			: form.set("role", next);
	const setStages = (ids, isOn) =>
		form.set("stage_ids", [
			...chosen.filter((other) => !ids.includes(other)),
			...(isOn ? ids : []),
		]);

	const renderBoard = (board) => {
		const all = board.stages.map((stage) => stage.id);
		return (
			<Panel
				key={board.id}
				gap="none"
				title={board.archived ? `${board.name} · ${t("Archived")}` : board.name}
			>
				<Toggle
					label={t("All stages")}
					name={`${board.name}: ${t("All stages")}`}
					value={all.every((stageId) => chosen.includes(stageId))}
					onChange={(isOn) => setStages(all, isOn)}
				/>
				{board.stages.map((stage) => (
					<Toggle
						key={stage.id}
						label={stage.name}
						name={`${board.name}: ${stage.name}`}
						value={chosen.includes(stage.id)}
						onChange={(isOn) => setStages([stage.id], isOn)}
					/>
				))}
			</Panel>
		);
	};

	return (
		<>
			<Panel>
				<ChipChoice
					label={t("Role")}
					options={["member", "admin"].map((value) => ({ value, label: describeRole(value) }))}
					value={role}
					onChange={setRole}
				/>
				<Text tone="muted">
					{role === "admin"
						? t("An admin sees everything, and manages boards, the team and the plan.")
						: t("A member sees the stages ticked below, and any order that they hold.")}
				</Text>
			</Panel>
			<Banner look="error" text={form.errors.stage_ids} />
			{role === "member" && <Loaded entry={entry}>{({ items }) => items.map(renderBoard)}</Loaded>}
		</>
	);
}

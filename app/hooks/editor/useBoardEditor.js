import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { check } from "../../../rules/inputs/basics.js";
import { boardInput } from "../../../rules/inputs/boards.js";
import { changedKeys, rebase, rebaseList } from "../../../rules/rebase.js";
import { toBoard, toTab } from "../../navigation/targets";
import { boards, changeBoard, createBoard } from "../../stores/boards";
import { confirm } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { useForm } from "../forms/useForm";
import { useLeaveGuard } from "../forms/useLeaveGuard";
import { useWorkshop } from "../workshop/useWorkshop";

// Rows that have no id yet need a `key` to keep their place while they are typed in and dragged.
let lastKey = 0;
export const newStage = (name = "") => ({ key: `new-${++lastKey}`, name, assignee_ids: [] });
export const newField = () => ({
	key: `new-${++lastKey}`,
	label: "",
	type: "text",
	required: false,
	options: "",
});
export const fieldRow = (field) => ({ ...field, key: field.id, options: field.options.join("\n") });

const formValuesOf = (board) =>
	board
		? {
				name: board.name,
				stages: board.stages.map((stage) => ({ ...stage, key: stage.id })),
				fields: board.fields.map(fieldRow),
			}
		: { name: "", stages: [newStage()], fields: [] };

const lines = (text) => [...new Set(text.split("\n").map((line) => line.trim()))].filter(Boolean);

const read = (values) =>
	check(boardInput, {
		...values,
		fields: values.fields.map((field) => ({ ...field, options: lines(field.options) })),
	});

export function useBoardEditor(board) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const workshop = useWorkshop();
	const [base, setBase] = useState(() => ({
		version: board?.version,
		values: formValuesOf(board),
	}));

	async function save(input) {
		const change = { ...input, version: base.version };
		try {
			return await changeBoard(board.id, change);
		} catch (error) {
			if (error.reason !== "values_cleared") throw error;
			const text = t("Values that do not fit the new type would be cleared: {{count}}", {
				replace: error,
			});
			const agreed = await confirm({
				title: t("Change the field's type?"),
				text,
				yes: t("Clear them and save"),
				isDestructive: true,
			});
			return agreed && changeBoard(board.id, { ...change, clear_values: true });
		}
	}

	async function catchUp(typed, resume) {
		const saved = await boards.reload(board.id);
		const [was, latest] = [base.values, formValuesOf(saved)];
		const descriptions = {
			name: `${t("Board name")}: ${latest.name}`,
			stages: `${t("Stages")}: ${latest.stages.map(({ name }) => name).join(" → ")}`,
			fields: `${t("Custom fields")}: ${latest.fields.map(({ label }) => label).join(", ")}`,
		};
		setBase({ version: saved.version, values: latest });
		resume(
			{
				...rebase(was, latest, typed),
				stages: rebaseList(was.stages, latest.stages, typed.stages),
				fields: rebaseList(was.fields, latest.fields, typed.fields),
			},
			changedKeys(was, latest).map((key) => descriptions[key]),
		);
	}

	const form = useForm({
		initialValues: base.values,
		read,
		async onSubmit(input, { id, values, resume }) {
			try {
				const saved = await (board ? save(input) : createBoard(workshop.id, { ...input, id }));
				if (saved) leave(() => navigation.navigate(...toBoard(saved.id)));
			} catch (error) {
				if (error.code !== "stale") throw error;
				await catchUp(values, resume);
			}
		},
	});
	const leave = useLeaveGuard(form.isDirty);

	const [setArchived] = useAction(async (archived) => {
		const question = {
			title: t("Archive {{name}}?", { name: board.name }),
			text: t(
				"It becomes read-only, stops reminding and frees a place in the plan. You can bring it back.",
			),
			yes: t("Archive"),
		};
		if (archived && !(await confirm(question))) return;
		await changeBoard(board.id, { version: board.version, archived });
		leave(() => navigation.navigate(...(archived ? toTab("BoardsTab") : toBoard(board.id))));
	});

	return {
		form,
		archive: () => setArchived(true),
		unarchive: () => workshop.ifPlanAllows("board", () => setArchived(false)),
	};
}

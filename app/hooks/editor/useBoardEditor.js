import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { changedKeys, rebase, rebaseList } from "../../../rules/rebase.js";
import { toBoard, toTab } from "../../navigation/targets";
import { boardService } from "../../services/boards";
import { boards, changeBoard, createBoard } from "../../stores/boards";
import { confirm } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { afterStaleSave, useForm } from "../forms/useForm";
import { useLeaveGuard } from "../forms/useLeaveGuard";
import { useWorkshop } from "../workshop/useWorkshop";
import { formValuesOf, readBoardForm } from "./boardForm";
import { effectsQuestion } from "./effectsQuestion";
import { standsAsSet, startingSets, withSet } from "./startingSets";

/** The form of a `board`, or of a new one. */
export function useBoardEditor(board) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const workshop = useWorkshop();
	const [base, setBase] = useState(() => ({
		version: board?.version,
		values: formValuesOf(board),
	}));
	const isArchiving = useRef(false);

	const form = useForm({
		initialValues: base.values,
		read: (values) => readBoardForm(values, board),
		async onSubmit(input, { id, values, resume }) {
			try {
				const saved = await (board ? change(input) : createBoard(workshop.id, { ...input, id }));
				if (saved) close(saved);
			} catch (error) {
				if (error.code !== "stale") throw error;
				await catchUp(values, resume);
			}
		},
	});
	const leave = useLeaveGuard(form.isDirty);

	async function change(input) {
		const archived = isArchiving.current;
		if (archived && !(await confirm(archiveQuestion(t, board, form.isDirty)))) return null;

		const wanted = { ...input, version: base.version, ...(archived && { archived }) };
		const effects = await boardService.preview(board.id, wanted);
		const question = effectsQuestion(effects);
		if (question && !(await confirm(question))) return null;

		return changeBoard(board.id, { ...wanted, clear_values: effects.fields.length > 0 });
	}

	async function catchUp(typed, resume) {
		const saved = await boards.reload(board.id);
		const [was, latest] = [base.values, formValuesOf(saved)];

		// The save that came first may be the user's own, with only its reply lost.
		if (contentOf(latest) === contentOf(typed)) return close(saved);

		const descriptions = {
			name: `${t("Board name")}: ${latest.name}`,
			stages: `${t("Stages")}: ${latest.stages.map(({ name }) => name).join(" → ")}`,
			fields: `${t("Custom fields")}: ${latest.fields.map(({ label }) => label).join(", ")}`,
		};
		const merged = {
			...rebase(was, latest, typed),
			stages: rebaseList(was.stages, latest.stages, typed.stages),
			fields: rebaseList(was.fields, latest.fields, typed.fields),
		};

		setBase({ version: saved.version, values: latest });
		const changes = changedKeys(was, latest).map((key) => descriptions[key]);
		resume(afterStaleSave(merged, changes));
	}

	const close = (saved) =>
		leave(() => navigation.navigate(...(saved.archived ? toTab("BoardsTab") : toBoard(saved.id))));

	const [unarchive] = useAction(async () =>
		close(await changeBoard(board.id, { version: board.version, archived: false })),
	);

	function submit(archives) {
		isArchiving.current = archives;
		return form.submit();
	}

	return {
		form: { ...form, submit: () => submit(false) },
		archive: () => submit(true),
		unarchive: () => workshop.ifPlanAllows("board", unarchive),
	};
}

/** The trades that a new board can start from, each with `isOn` and `apply()`. */
export function useStartingSets(form) {
	const { t } = useTranslation();
	const sets = startingSets(t);
	const { stages } = form.values;

	async function apply(set) {
		const hasOwnStages =
			stages.some(({ name }) => name) && !sets.some((any) => standsAsSet(stages, any));
		const question = {
			title: t("Replace your stages?"),
			text: set.stages.map(({ name }) => name).join(" → "),
			yes: t("Replace"),
			no: t("Keep mine"),
		};
		if (hasOwnStages && !(await confirm(question))) return;

		for (const [key, value] of Object.entries(withSet(form.values, set, sets)))
			form.set(key, value);
	}

	return sets.map((set) => ({
		trade: set.trade,
		isOn: standsAsSet(stages, set),
		apply: () => apply(set),
	}));
}

const archiveQuestion = (t, board, hasEdits) => ({
	title: t("Archive {{name}}?", { name: board.name }),
	text: t(
		"It becomes read-only, stops reminding and frees a place in the plan. You can bring it back.",
	),
	yes: hasEdits ? t("Save and archive") : t("Archive"),
});

/** The values as they would be saved, without the ids that saving gives. */
const contentOf = (values) =>
	JSON.stringify(readBoardForm(values).value, (key, value) => (key === "id" ? undefined : value));

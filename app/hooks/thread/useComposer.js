import { useState } from "react";
import { check } from "../../../rules/inputs/basics.js";
import { messageBody } from "../../../rules/inputs/cards.js";
import { toIso } from "../../../rules/time.js";
import { describeProblem } from "../../locales/format";
import { serverNow } from "../../services/clock";
import { newId } from "../../services/device/ids";
import { enqueue } from "../../stores/useOutbox";
import { useAction } from "../common/useAction";
import { useDraft } from "./useDraft";

/** Writes a comment or message into the outbox. The text is cleared only once it is safe there. */
export function useComposer({ kind, target, label, afterQueueing }) {
	const [text, setText] = useDraft(target);
	const [problem, setProblem] = useState(null);

	const [send] = useAction(async () => {
		const { value, problems } = check(messageBody, { body: text });
		if (problems) return setProblem(problems[0]);
		const id = newId();
		await enqueue(kind, target, label, { id, ...value, created_at: toIso(serverNow()) });
		setText("");
		return afterQueueing?.(id);
	}, setProblem);

	function change(next) {
		setProblem(null);
		setText(next);
	}
	return { text, change, send, error: problem && describeProblem(problem) };
}

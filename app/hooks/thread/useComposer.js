import { useRef, useState } from "react";
import { check } from "../../../rules/inputs/basics.js";
import { messageBody } from "../../../rules/inputs/contributions.js";
import { toIso } from "../../../rules/time.js";
import { describeProblem } from "../../locales/format";
import { serverNow } from "../../services/clock";
import { newId } from "../../services/device/ids";
import { noteTouch } from "../../stores/this-station";
import { enqueue } from "../../stores/useOutbox";
import { useAction } from "../common/useAction";
import { draftFilesOf } from "../files/useFileActions";
import { useDraft } from "./useDraft";

/**
 * Writes a comment or message into the outbox, with the files that wait there for it.
 * The text is cleared only once it is safe on the device.
 */
export function useComposer({ kind, target, label }) {
	const [text, setText] = useDraft(target);
	const [problem, setProblem] = useState(null);
	const latest = useRef("");

	async function sendFiles(files, ties) {
		for (const { input } of files) await enqueue("upload", target, label, { ...input, ...ties });
	}

	const [send] = useAction(async () => {
		latest.current = text;
		const files = await draftFilesOf(target);
		if (!text.trim() && files.length > 0) return sendFiles(files, { as_comment: true });

		const { value, problems } = check(messageBody, { body: text });
		if (problems) return setProblem(problems[0]);

		const id = newId();
		await enqueue(kind, target, label, { id, ...value, created_at: toIso(serverNow()) });
		// What was added while a photo was being prepared begins the next one.
		setText(latest.current.startsWith(text) ? latest.current.slice(text.length).trimStart() : "");
		return sendFiles(files, { comment_id: id });
	}, setProblem);

	function change(next) {
		noteTouch();
		latest.current = next;
		setProblem(null);
		setText(next);
	}

	return { text, change, send, error: problem && describeProblem(problem) };
}

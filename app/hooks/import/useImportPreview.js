import { useRef, useState } from "react";
import { NEW_FIELD } from "../../../rules/import/targets.js";
import { newId } from "../../services/device/ids";
import { pickFiles } from "../../services/device/picking";
import { spreadsheetFile } from "../../services/device/spreadsheets";
import { previewImport } from "../../stores/imports";

/**
 * The spreadsheet that is about to be imported. Its `draft` is `{ id, name, file, choices,
 * preview }`, and every change of choices asks the server for a new preview.
 */
export function useImportPreview(boardId) {
	const [state, setState] = useState({});
	const latest = useRef(null);

	async function read(getDraft) {
		const attempt = (latest.current = {});
		const settle = (change) =>
			latest.current === attempt && setState(({ draft }) => ({ draft, ...change }));

		settle({ isReading: true });
		try {
			const draft = await getDraft();
			const preview = await previewImport(boardId, draft.file, draft.choices);
			// The id stays with the preview, so that importing it again adds nothing.
			settle({ draft: { ...draft, preview, id: newId() } });
		} catch (error) {
			settle({ error });
		}
	}

	const open = (source) =>
		read(async () => ({ name: source.name, file: await spreadsheetFile(source), choices: {} }));

	const { draft } = state;
	const chooseAnew = (choices) => read(() => ({ ...draft, choices }));
	const choose = (choices) => chooseAnew({ ...draft.choices, ...choices });

	return {
		...state,
		open,
		choose,
		chooseSheet: (sheet) => chooseAnew({ sheet }),

		async pick() {
			const [file] = await pickFiles({ multiple: false });
			if (file) await open(file);
		},

		/** The other columns stay where they are, but for one that had this place. */
		sendColumn(header, target) {
			const others = draft.preview.columns.map(({ header: other, to }) => [
				other,
				to !== null && to === target ? NEW_FIELD : to,
			]);
			choose({ mapping: Object.fromEntries([...others, [header, target]]) });
		},

		discard() {
			latest.current = null;
			setState({});
		},
	};
}

import { useState } from "react";
import { exportRangeInput } from "../../../rules/inputs/workshops.js";
import { dayOf } from "../../../rules/zones.js";
import { boardService } from "../../services/boards";
import { serverNow } from "../../services/clock";
import { saveFile } from "../../services/device/sharing";
import { useForm } from "../forms/useForm";
import { useWorkshop } from "../workshop/useWorkshop";
import { XLSX_TYPE } from "../../../rules/files.js";

export function useExport(boards) {
	const { zone } = useWorkshop();
	const [today] = useState(() => dayOf(serverNow(), zone));
	return useForm({
		initialValues: {
			board: boards[0].id,
			kind: "orders",
			from: `${today.slice(0, 8)}01`,
			to: today,
		},
		schema: exportRangeInput,
		async onSubmit(range, { values: { board, kind } }) {
			const name = [boards.find(({ id }) => id === board).name, kind, range.from, range.to].join(
				" ",
			);
			await saveFile(`${name}.xlsx`, await boardService.export(board, kind, range), XLSX_TYPE);
		},
	});
}

import { useEffect, useState } from "react";
import { XLSX_TYPE } from "../../../rules/files.js";
import { check } from "../../../rules/inputs/basics.js";
import { orderExportInput } from "../../../rules/inputs/exports.js";
import { dayOf } from "../../../rules/zones.js";
import { serverNow } from "../../services/clock";
import { saveFile } from "../../services/device/sharing";
import { exportService } from "../../services/exports";
import { useForm } from "../forms/useForm";
import { useWorkshop } from "../workshop/useWorkshop";

const KINDS = { open: "orders", created: "orders", hours: "hours", time: "time" };

const readQuery = ({ content, from, to }) =>
	check(orderExportInput, content === "open" ? { status: "open" } : { from, to });

/** The export form, with the `orderCount` that a list of orders would have. */
export function useExport(boards) {
	const workshop = useWorkshop();
	const [today] = useState(() => dayOf(serverNow(), workshop.zone));

	const form = useForm({
		initialValues: {
			content: "open",
			board: boards[0].id,
			from: `${today.slice(0, 8)}01`,
			to: today,
		},
		read: readQuery,
		async onSubmit(query, { values }) {
			const kind = KINDS[values.content];
			const source = kind === "time" ? workshop : boards.find(({ id }) => id === values.board);
			const name = [source.name, kind, query.from, query.to ?? today].filter(Boolean).join(" ");

			await saveFile(`${name}.xlsx`, await exportService[kind](source.id, query), XLSX_TYPE);
		},
	});

	return { ...form, orderCount: useOrderCount(form.values) };
}

/** Undefined until it is known. The export does not depend on it, so a failure only leaves it out. */
function useOrderCount(values) {
	const [counted, setCounted] = useState({});

	useEffect(() => {
		const { value: query } = readQuery(values);
		if (!query || KINDS[values.content] !== "orders") return;

		let isWanted = true;
		exportService.countOrders(values.board, query).then(
			({ count }) => isWanted && setCounted({ values, count }),
			() => {},
		);
		return () => (isWanted = false);
	}, [values]);

	return counted.values === values ? counted.count : undefined;
}

import { activeDeadline } from "../../../rules/deadlines.js";
import { fold } from "../../../rules/text.js";
import { useDeadlineState } from "../../hooks/common/useClock";
import { formatDate, formatFieldValue } from "../../locales/format";
import { Deadline, describePlace, useNotes } from "../board/CardParts";
import DeadlinePill from "../deadlines/DeadlinePill";
import PromiseWords from "../deadlines/PromiseWords";
import { Row } from "../ui/Layout";
import Text from "../ui/Text";

const BEFORE_NOTES = { flexShrink: 0, maxWidth: "100%" };

/** The table's columns for the orders of `boards`. Each key is what the API sorts it by. */
export function orderColumns({ t, boards, zone, nameOf, hasJobNumbers }) {
	const boardOf = (card) => boards.find(({ id }) => id === card.board_id);
	const column = (key, title, minWidth, render) => ({
		key,
		title,
		minWidth,
		share: minWidth,
		isSortable: true,
		render,
	});

	return [
		column("number", t("No."), 70, (card) => `#${card.number}`),
		hasJobNumbers && column("reference", t("Job number"), 110, (card) => card.reference),
		column("title", t("Title"), 280, (card) => <Titled card={card} />),
		column("customer", t("Customer"), 150, (card) => card.customer),
		column("stage", t("Stage"), boards.length > 1 ? 160 : 100, (card) =>
			describePlace(card, boardOf(card), boards.length > 1),
		),
		column("holder", t("Holder"), 120, (card) => nameOf(card.holder_id) ?? ""),
		column("due", t("Deadline"), 160, (card) => <Due card={card} board={boardOf(card)} />),
		column("promised", t("Promise"), 140, (card) =>
			card.status === "open" ? (
				<PromiseWords card={card} />
			) : (
				card.promised_at && formatDate(card.promised_at, zone)
			),
		),
		...fieldsByLabel(boards).map((fields) => ({
			...column(fields.map(({ id }) => id).join(), fields[0].label, 100, (card) => {
				const field = fields.find(({ id }) => id in card.values);
				return field ? formatFieldValue(field, card.values[field.id]) : "";
			}),
			fields,
		})),
		column("created", t("Entered"), 110, (card) => formatDate(card.created_at, zone)),
	].filter(Boolean);
}

/** Boards that each have a "Material" share one column for it. */
function fieldsByLabel(boards) {
	const groups = new Map();

	for (const field of boards.flatMap(({ fields }) => fields)) {
		const label = fold(field.label);
		if (field.type !== "file") groups.set(label, [...(groups.get(label) ?? []), field]);
	}

	return [...groups.values()];
}

const Titled = ({ card }) => (
	<Row grow style={{ overflow: "hidden" }}>
		<Text bold lines={1} style={BEFORE_NOTES}>
			{card.title}
		</Text>
		{useNotes(card)}
	</Row>
);

function Due({ card, board }) {
	const state = useDeadlineState(activeDeadline(card, board));
	if (state !== "normal") return <DeadlinePill dueAt={card.due_at} />;

	return <Deadline card={card} board={board} state={state} />;
}

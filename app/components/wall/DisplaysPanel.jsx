import { useTranslation } from "react-i18next";
import { displayInput } from "../../../rules/inputs/displays.js";
import { useEntry } from "../../hooks/common/useEntry";
import { useForm } from "../../hooks/forms/useForm";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { boardLists } from "../../stores/boards";
import { addDisplay, displays, revokeDisplay } from "../../stores/displays";
import DevicePanel from "../team/DevicePanel";
import { ChipChoice } from "../ui/Chip";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import Labelled from "../ui/Labelled";
import Toggle from "../ui/Toggle";

export default function DisplaysPanel() {
	const { t } = useTranslation();
	const { id } = useWorkshop();
	const boards = useLiveBoards();

	const describe = (display) =>
		boards
			.filter((board) => display.board_ids.includes(board.id))
			.map((board) => board.name)
			.join(", ");

	return (
		<DevicePanel
			entry={useEntry(displays, id)}
			icon="tv-outline"
			words={{
				title: t("Wall displays"),
				about: t("A television that shows what is late and stuck. It takes no seat."),
				add: t("Add a display"),
				linkText: t(
					"Open this in the television's browser. Anyone who has it can read these boards' titles, customers and names, until you revoke it.",
				),
				revokeText: t("Its link stops working."),
			}}
			describe={describe}
			Form={NewDisplay}
			onRevoke={(displayId) => revokeDisplay(id, displayId)}
		/>
	);
}

const useLiveBoards = () =>
	useEntry(boardLists, useWorkshop().id).data?.items.filter(({ archived }) => !archived) ?? [];

function NewDisplay({ title, onMade, onClose }) {
	const { t, i18n } = useTranslation();
	const workshop = useWorkshop();
	const boards = useLiveBoards();

	const form = useForm({
		initialValues: { name: "", view: "overview", board_ids: boards.map(({ id }) => id) },
		schema: displayInput,
		onSubmit: (input, { id }) =>
			addDisplay(workshop.id, { ...input, id, language: i18n.language }).then(onMade),
	});

	const chosen = form.values.board_ids;
	const setBoard = (id, isOn) =>
		form.set("board_ids", isOn ? [...chosen, id] : chosen.filter((other) => other !== id));

	return (
		<FormSheet form={form} title={title} action={t("Make the link")} onClose={onClose}>
			<Field autoFocus label={t("Name")} {...form.field("name")} />
			<ChipChoice
				label={t("It shows")}
				options={[
					{ value: "overview", label: t("What needs attention") },
					{ value: "boards", label: t("Whole boards") },
				]}
				{...form.field("view")}
			/>
			<Labelled label={t("Boards")} error={form.errors.board_ids}>
				{boards.map(({ id, name }) => (
					<Toggle
						key={id}
						label={name}
						value={chosen.includes(id)}
						onChange={(isOn) => setBoard(id, isOn)}
					/>
				))}
			</Labelled>
		</FormSheet>
	);
}

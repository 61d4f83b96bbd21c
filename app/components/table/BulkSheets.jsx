import { useTranslation } from "react-i18next";
import { POSTPONED_BY, readPostponedBy } from "../../hooks/card-form/usePostponement";
import { useForm } from "../../hooks/forms/useForm";
import { usePeopleOptions } from "../../hooks/workshop/usePeopleOptions";
import { describeProblem } from "../../locales/format";
import { PostponeFields } from "../deadlines/PostponeSheet";
import FormSheet from "../ui/FormSheet";
import ListRow from "../ui/ListRow";
import { OptionSheet } from "../ui/Select";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

const NEXT = "next";

export function HolderSheet({ onApply, onClose }) {
	const { t } = useTranslation();

	return (
		<OptionSheet
			title={t("Change holder")}
			options={usePeopleOptions(t("Nobody"))}
			onPick={(id) => onApply({ kind: "holder", holder_id: id })}
			onClose={onClose}
		/>
	);
}

/** Orders of several boards have no stage in common, so they can only go on or be done. */
export function MoveSheet({ cards, boards, onApply, onClose }) {
	const { t } = useTranslation();
	const shared = boards.find(({ id }) => cards.every((card) => card.board_id === id));
	const options = [
		{ value: NEXT, label: t("Each to its next stage") },
		...(shared?.stages ?? []).map(({ id, name }) => ({ value: id, label: name })),
		{ value: null, label: t("Done") },
	];

	return (
		<OptionSheet
			title={t("Move")}
			options={options}
			onPick={(to) => onApply({ kind: "move", to_stage_id: to === NEXT ? undefined : to })}
			onClose={onClose}
		/>
	);
}

export function PostponeManySheet({ onApply, onClose }) {
	const { t } = useTranslation();
	const form = useForm({
		initialValues: POSTPONED_BY,
		read: readPostponedBy,
		onSubmit: (by) => onApply({ kind: "postpone", ...by }),
	});

	return (
		<FormSheet
			form={form}
			title={t("Postpone their stages and all later ones")}
			action={t("Postpone")}
			onClose={onClose}
		>
			<PostponeFields form={form} />
		</FormSheet>
	);
}

export function ReportSheet({ report: { text, refused }, onClose }) {
	const { t } = useTranslation();

	return (
		<Sheet title={t("{{left}} could not be changed", { left: refused.length })} onClose={onClose}>
			<Text>{text}</Text>
			{refused.map(({ card, problem }) => (
				<ListRow
					key={card.id}
					title={`#${card.number} ${card.title}`}
					detail={describeProblem(problem)}
				/>
			))}
		</Sheet>
	);
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { cardDetails } from "../../../rules/inputs/cards.js";
import { useCustomerMessage } from "../../hooks/card/useCustomerMessage";
import { useForm } from "../../hooks/forms/useForm";
import { changeCard } from "../../stores/cards";
import Button from "../ui/Button";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import { Panel } from "../ui/Layout";
import ShareButtons from "../ui/ShareButtons";
import Text from "../ui/Text";

const noteInput = cardDetails.pick({ customer_note: true });

export default function CustomerStatus({ card }) {
	const { t } = useTranslation();
	const [isEditing, setIsEditing] = useState(false);
	const message = useCustomerMessage(card);
	const edit = !card.board.archived && (
		<Button
			label={card.customer_note ? t("Edit note") : t("Add note")}
			onPress={() => setIsEditing(true)}
		/>
	);
	return (
		<Panel title={t("For the customer")} action={edit}>
			<Text selectable tone="muted">
				{message}
			</Text>
			<ShareButtons text={message} copyLabel={t("Copy message")} />
			{isEditing && <NoteSheet card={card} onClose={() => setIsEditing(false)} />}
		</Panel>
	);
}

function NoteSheet({ card, onClose }) {
	const { t } = useTranslation();
	const [opened] = useState(card.customer_note);
	const form = useForm({
		initialValues: { customer_note: opened },
		schema: noteInput,
		onSubmit: (change) => changeCard(card, change).then(onClose),
	});
	const hint =
		card.customer_note !== opened &&
		!form.isBusy &&
		t("Meanwhile someone wrote: {{note}}", { note: card.customer_note });
	return (
		<FormSheet form={form} title={t("For the customer")} onClose={onClose}>
			<Field
				autoFocus
				multiline
				numberOfLines={4}
				label={t("Status note")}
				hint={hint}
				{...form.field("customer_note")}
			/>
		</FormSheet>
	);
}

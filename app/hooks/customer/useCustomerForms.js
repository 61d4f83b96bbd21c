import { useState } from "react";
import { cardDetails } from "../../../rules/inputs/cards.js";
import { pageContents, questionDetails } from "../../../rules/inputs/customers.js";
import { attachments } from "../../stores/attachments";
import { changeCard } from "../../stores/cards";
import { askCustomer, changeLink } from "../../stores/customer-side";
import { useEntry } from "../common/useEntry";
import { useForm } from "../forms/useForm";

const noteInput = cardDetails.pick({ customer_note: true });

export const useCardFiles = (card) => useEntry(attachments, card.id).data?.items ?? [];

/** `shownNote` is the one that the customer sees, which an older one of the card's is not. */
export function useNoteForm(card, shownNote, onSaved) {
	const [opened] = useState({ stored: card.customer_note, shown: shownNote });
	const form = useForm({
		initialValues: { customer_note: opened.shown },
		schema: noteInput,
		onSubmit: (change) => changeCard(card, change).then(onSaved),
	});

	return { form, isOvertaken: card.customer_note !== opened.stored && !form.isBusy };
}

/** Saves only what the user changed, so that a colleague's change meanwhile stays. */
export function useContentsForm(card, link, onSaved) {
	const [opened] = useState({ title: link.title, file_ids: link.file_ids });
	const without = (ids, others) => ids.filter((id) => !others.includes(id));

	return useForm({
		initialValues: opened,
		schema: pageContents,
		onSubmit: ({ title, file_ids: fileIds }) =>
			changeLink(card.id, {
				title: title === opened.title ? undefined : title,
				show_file_ids: without(fileIds, opened.file_ids),
				hide_file_ids: without(opened.file_ids, fileIds),
			}).then(onSaved),
	});
}

export const useQuestionForm = (card, onAsked) =>
	useForm({
		initialValues: { text: "", file_ids: [], hold: false },
		schema: questionDetails,
		onSubmit: (question, { id }) => askCustomer(card.id, { id, ...question }).then(onAsked),
	});

import { useTranslation } from "react-i18next";
import { useNoteForm } from "../../hooks/customer/useCustomerForms";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";

export default function NoteSheet({ card, customer, onClose }) {
	const { t } = useTranslation();
	const { form, isOvertaken } = useNoteForm(card, customer.page.note?.text ?? "", onClose);

	return (
		<FormSheet form={form} title={t("For the customer")} onClose={onClose}>
			<Field
				autoFocus
				multiline
				numberOfLines={4}
				label={t("Status note")}
				hint={isOvertaken && t("Meanwhile someone wrote: {{note}}", { note: card.customer_note })}
				{...form.field("customer_note")}
			/>
		</FormSheet>
	);
}

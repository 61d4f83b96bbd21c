import { useTranslation } from "react-i18next";
import { useQuestionForm } from "../../hooks/customer/useCustomerForms";
import Banner from "../ui/Banner";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import Toggle from "../ui/Toggle";
import FileChoice from "./FileChoice";

export default function AskSheet({ card, onAsked, onClose }) {
	const { t } = useTranslation();
	const form = useQuestionForm(card, onAsked);
	const isReplacing = card.approval === "asked" && !form.isBusy;

	return (
		<FormSheet form={form} title={t("Ask for approval")} action={t("Ask")} onClose={onClose}>
			<Banner text={isReplacing && t("This replaces the question that is still waiting.")} />
			<Field
				autoFocus
				multiline
				numberOfLines={4}
				label={t("What should they approve?")}
				hint={t("Members do not see this text, so it can hold a price.")}
				{...form.field("text")}
			/>
			<FileChoice card={card} label={t("Files to approve")} {...form.field("file_ids")} />
			<Toggle label={t("Hold the order until they approve")} {...form.field("hold")} />
		</FormSheet>
	);
}

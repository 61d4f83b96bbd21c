import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../rules/limits.js";
import { fieldRow } from "../../hooks/editor/boardForm";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";

export const typeNames = (t) => ({
	text: t("Text"),
	number: t("Number"),
	date: t("Date"),
	choice: t("Choice"),
	file: t("File"),
});

/** The board's fields that are not among the form's `fields`, and the types that those had before. */
export default function RestorableFields({ board, fields, onChange }) {
	const { t } = useTranslation();

	function offerFor(saved) {
		if (!saved.replaced_by) {
			if (fields.some(({ id }) => id === saved.id)) return null;

			return {
				detail: t("Deleted. Its values are kept for 30 days."),
				restored: [...fields, fieldRow(saved)],
			};
		}

		const field = fields.find(({ id }) => id === saved.replaced_by);
		const latest = board.deleted_fields.findLast(
			(copy) => copy.replaced_by === saved.replaced_by && copy.type === saved.type,
		);
		if (!field || field.type === saved.type || saved !== latest) return null;

		const { type, options } = fieldRow(saved);
		return {
			detail: t("Was {{type}}. Its old values are kept for 30 days.", { type: typeNames(t)[type] }),
			restored: fields.map((other) => (other === field ? { ...field, type, options } : other)),
		};
	}

	return [...board.fields, ...board.deleted_fields].map((saved) => {
		const offer = offerFor(saved);
		if (!offer) return null;

		return (
			<ListRow
				isCard
				key={saved.id}
				title={saved.label}
				detail={offer.detail}
				trailing={
					<Button
						label={t("Restore")}
						name={t("Restore {{name}}", { name: saved.label })}
						disabled={offer.restored.length > LIMITS.fields}
						onPress={() => onChange(offer.restored)}
					/>
				}
			/>
		);
	});
}

import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { customerSides } from "../../stores/customer-side";
import { useEntry } from "../common/useEntry";

/** The customer's side of an order, with its `page` and `message` in the user's language. */
export function useCustomer(card) {
	const { i18n } = useTranslation();
	const { data } = useEntry(customerSides, card.id);

	// Whatever changes that side also gives the card a new revision.
	const isBehind = data?.revision < card.revision;
	useEffect(() => {
		if (isBehind) customerSides.invalidate(card.id);
	}, [isBehind, card.id, card.revision]);

	return data && { ...data, ...data.wordings[i18n.language] };
}

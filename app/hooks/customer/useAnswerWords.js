import { useTranslation } from "react-i18next";

/** Gives a function that words a customer's `{ name, outcome }`. */
export function useAnswerWords() {
	const { t } = useTranslation();

	return ({ name, outcome }) =>
		outcome === "approved"
			? t("{{name}}, the customer, approved", { name })
			: t("{{name}}, the customer, asked for changes", { name });
}

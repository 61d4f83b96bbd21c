import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { changeLink, makeLink, revokeLink, withdrawQuestion } from "../../stores/customer-side";
import { confirm, showProblem } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { useSharing } from "../common/useSharing";

/** Makes the order's link, or reads it afresh, and then calls `onReady`. */
export const usePreparedLink = (card, onReady) => useAction(() => makeLink(card.id).then(onReady));

export function useLinkActions(card) {
	const { t } = useTranslation();

	const [revoke] = useAction(async () => {
		const isSure = await confirm({
			title: t("Revoke the link?"),
			text: t("It stops working at once. Sharing again makes a new one."),
			yes: t("Revoke link"),
			no: t("Keep it"),
			isDestructive: true,
		});
		if (isSure) await revokeLink(card.id);
	});
	const [withdraw, isWithdrawing] = useAction((id) => withdrawQuestion(card.id, id));
	const [dismissNews] = useAction(() => changeLink(card.id, { told: true }));

	return { revoke, withdraw, isWithdrawing, dismissNews };
}

/** The ways to send the message. Each counts as having told the customer. */
export function useSending(card, { message, page, url, link }) {
	const { copy, share } = useSharing();
	const { dismissNews } = useLinkActions(card);
	const [copied, setCopied] = useState(null);

	const told = () => link.news && dismissNews();
	// In a browser, the second argument keeps an empty tab from opening.
	const compose = (address) => Linking.openURL(address, "_self").then(told, showProblem);
	const body = encodeURIComponent(message);
	const phone = card.customer_phone.replace(/[^\d+]/g, "");

	return {
		isCopied: copied === message,
		async copy() {
			if (!(await copy(message))) return;
			setCopied(message);
			told();
		},
		share: share && (() => share(message).then(told)),
		// iOS reads the body after "&", and Android after "?".
		sendText: phone ? () => compose(`sms:${phone}?&body=${body}`) : null,
		sendEmail: () =>
			compose(
				`mailto:?subject=${encodeURIComponent(`${page.workshop}: ${page.order}`)}&body=${body}`,
			),
		openPage: () => Linking.openURL(url).catch(showProblem),
	};
}

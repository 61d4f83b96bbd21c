import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAnswerWords } from "../../hooks/customer/useAnswerWords";
import { useCustomer } from "../../hooks/customer/useCustomer";
import { useLinkActions, usePreparedLink } from "../../hooks/customer/useLinkActions";
import Banner from "../ui/Banner";
import { IconButton } from "../ui/Button";
import ShareSheet from "./ShareSheet";

/** What needs attention on the customer's side. Usually nothing. */
export default function CustomerNews({ card }) {
	const customer = useCustomer(card);
	if (!customer) return null;

	// A hold's own line says that the order waits.
	const isApprovalNews = card.approval && !(card.approval === "asked" && card.hold);

	return (
		<>
			{isApprovalNews ? (
				<Approval state={card.approval} answer={customer.questions[0]?.answer} />
			) : null}
			{customer.link ? <Offer card={card} customer={customer} /> : null}
		</>
	);
}

function Approval({ state, answer }) {
	const { t } = useTranslation();
	const wordAnswer = useAnswerWords();

	let text = answer && [wordAnswer(answer), answer.message].filter(Boolean).join(": ");
	if (state === "asked") text = t("Waiting for the customer's approval");
	if (state === "outdated") {
		text = t("A file has a new version, which the customer has not approved. Ask again.");
	}

	return (
		<Banner icon={state === "approved" ? "thumbs-up-outline" : "person-outline"} text={text} />
	);
}

function Offer({ card, customer }) {
	const { t } = useTranslation();
	const [isSharing, setIsSharing] = useState(false);
	const [share, isBusy] = usePreparedLink(card, () => setIsSharing(true));
	const { dismissNews } = useLinkActions(card);
	const news = { done: t("The order is finished."), promise: t("The promise has changed.") };

	return (
		<>
			<Banner
				icon="chatbox-outline"
				text={news[customer.link.news]}
				action={{ label: t("Tell the customer"), isBusy, onPress: share }}
				trailing={<IconButton icon="close" label={t("No message needed")} onPress={dismissNews} />}
			/>
			{isSharing && (
				<ShareSheet card={card} customer={customer} onClose={() => setIsSharing(false)} />
			)}
		</>
	);
}

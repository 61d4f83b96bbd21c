import { useTranslation } from "react-i18next";
import { useAnswerWords } from "../../hooks/customer/useAnswerWords";
import { useLinkActions } from "../../hooks/customer/useLinkActions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";

/** Each question to the customer, with what they were shown and what they answered. */
export default function Questions({ card, questions }) {
	const { t } = useTranslation();
	const { isAdmin, zone, nameOf } = useWorkshop();
	const { withdraw, isWithdrawing } = useLinkActions(card);
	const wordAnswer = useAnswerWords();

	return questions.map(({ id, asked_by: askedBy, asked_at: askedAt, text, files, answer }) => {
		const asking = t("{{name}} asked on {{date}}", {
			name: nameOf(askedBy),
			date: formatInstant(askedAt, zone),
		});
		const shown = [asking, text, ...files.map(({ filename }) => filename)];
		const withdrawal = isAdmin && !answer && (
			<Button
				kind="quiet"
				label={t("Withdraw")}
				isBusy={isWithdrawing}
				onPress={() => withdraw(id)}
			/>
		);

		return (
			<ListRow
				key={id}
				title={answer ? wordAnswer(answer) : t("No answer yet")}
				detail={answer && formatInstant(answer.at, zone)}
				trailing={withdrawal}
			>
				{answer?.message ? <Text selectable>{answer.message}</Text> : null}
				<Text selectable size="small" tone="muted">
					{shown.filter(Boolean).join("\n")}
				</Text>
			</ListRow>
		);
	});
}

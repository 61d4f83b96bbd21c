import { useTranslation } from "react-i18next";
import { describeProblem } from "../../locales/format";
import { discard, retry } from "../../stores/useOutbox";
import { confirm } from "../../stores/useOverlays";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import { Row, Stack } from "../ui/Layout";
import Text from "../ui/Text";

/** How something in the outbox stands, and what can be done where it is stuck. */
export default function QueuedState({ item }) {
	const { t } = useTranslation();
	const { refusal, failure, kind } = item;
	const reason = refusal ?? (failure?.reason === "offline" ? null : failure);

	async function askToDiscard() {
		if (
			await confirm({
				title: t("Discard this unsent item?"),
				yes: t("Discard"),
				no: t("Keep it"),
				isDestructive: true,
			})
		)
			await discard(item);
	}

	return (
		<Stack gap="xs">
			<Row gap="xs">
				<Icon
					name={refusal ? "alert-circle-outline" : "time-outline"}
					size={15}
					tone={refusal ? "late" : "muted"}
				/>
				<Text size="small" tone={refusal ? "late" : "muted"}>
					{[refusal ? t("Not sent") : t("Pending"), reason && describeProblem(reason)]
						.filter(Boolean)
						.join(": ")}
				</Text>
			</Row>
			{reason || (failure && kind === "upload") ? (
				<Row wrap>
					<Button label={t("Retry")} onPress={() => retry(item)} />
					<Button label={t("Discard")} onPress={askToDiscard} />
				</Row>
			) : null}
		</Stack>
	);
}

import { useTranslation } from "react-i18next";
import { useSaveUnsent } from "../../hooks/files/useFileActions";
import { describeProblem } from "../../locales/format";
import { discard, retry, useOutbox } from "../../stores/useOutbox";
import { confirm } from "../../stores/useOverlays";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import { Row, Stack } from "../ui/Layout";
import Meter from "../ui/Meter";
import Text from "../ui/Text";

/** How something in the outbox stands. Its buttons show where it is stuck, or else if `isManaged`. */
export default function QueuedState({ item, isManaged }) {
	const { t } = useTranslation();
	const { failure, progress } = useOutbox(({ tries }) => tries[item.id]) ?? {};
	const { refusal, isDraft } = item;

	// With no connection a comment just waits, and the offline banner says why.
	const reason = refusal ?? (failure?.reason === "offline" ? null : failure);
	const isStuck = Boolean(reason || (failure && item.kind === "upload"));
	const waiting = isDraft ? t("Waits for its comment") : t("Pending");
	const tone = refusal ? "late" : "muted";

	return (
		<Stack gap="xs">
			{progress !== undefined && <Meter label={item.input.filename} share={progress} />}
			<Row gap="xs">
				<Icon name={refusal ? "alert-circle-outline" : "time-outline"} size={15} tone={tone} />
				<Text size="small" tone={tone}>
					{[refusal ? t("Not sent") : waiting, reason && describeProblem(reason)]
						.filter(Boolean)
						.join(": ")}
				</Text>
			</Row>
			{isStuck || isManaged ? <Remedies item={item} canRetry={isStuck} /> : null}
		</Stack>
	);
}

function Remedies({ item, canRetry }) {
	const { t } = useTranslation();
	const [save] = useSaveUnsent(item);

	async function askToDiscard() {
		const isSure = await confirm({
			title: t("Discard this unsent item?"),
			yes: t("Discard"),
			no: t("Keep it"),
			isDestructive: true,
		});
		if (isSure) await discard(item);
	}

	return (
		<Row wrap>
			{canRetry && <Button label={t("Retry")} onPress={() => retry(item)} />}
			{item.kind === "upload" && <Button label={t("Save the file")} onPress={save} />}
			<Button label={t("Discard")} onPress={askToDiscard} />
		</Row>
	);
}

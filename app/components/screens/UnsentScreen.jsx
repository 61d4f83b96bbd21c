import { useTranslation } from "react-i18next";
import { formatMinutes } from "../../locales/format";
import { useOutbox } from "../../stores/useOutbox";
import Screen, { Page } from "../shell/Screen";
import QueuedState from "../thread/QueuedState";
import EmptyState from "../ui/EmptyState";
import { Panel } from "../ui/Layout";
import Text from "../ui/Text";

/** All of the outbox, also what belongs to orders that have left the user's sight. */
export default function UnsentScreen() {
	const { t } = useTranslation();
	const items = useOutbox((outbox) => outbox.items);
	const kinds = {
		comment: t("Comment"),
		message: t("Message"),
		time: t("Time"),
		stop: t("Stop timer"),
		upload: t("File"),
	};
	return (
		<Screen title={t("Unsent")}>
			<Page>
				{items.length === 0 && (
					<EmptyState icon="checkmark-done" title={t("Everything has been sent")} />
				)}
				{items.map((item) => (
					<Panel key={item.id} title={`${kinds[item.kind]} · ${item.label}`}>
						<Text selectable>
							{item.input.minutes
								? formatMinutes(item.input.minutes)
								: (item.input.body ?? item.input.filename)}
						</Text>
						<QueuedState isManaged item={item} />
					</Panel>
				))}
			</Page>
		</Screen>
	);
}

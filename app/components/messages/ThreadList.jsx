import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RADIUS, SPACE } from "../../constants/Theme";
import { useAction } from "../../hooks/common/useAction";
import { themedStyles } from "../../hooks/theme/useTheme";
import { usePeopleOptions } from "../../hooks/workshop/usePeopleOptions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { openThread } from "../../stores/messages";
import Avatar from "../ui/Avatar";
import { FloatingAdd } from "../ui/Button";
import { CountBadge } from "../ui/Chip";
import EmptyState from "../ui/EmptyState";
import { Stack } from "../ui/Layout";
import List from "../ui/List";
import Loaded from "../ui/Loaded";
import { OptionSheet } from "../ui/Select";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** The user's conversations, the latest first, and the button that starts another. */
export default function ThreadList({ entry, openId, onOpen }) {
	const { t } = useTranslation();
	const { id: workshopId, me } = useWorkshop();
	const colleagues = usePeopleOptions(null, ({ id }) => id !== me.id);
	const [isPicking, setIsPicking] = useState(false);
	const [startWith] = useAction(async (userId) =>
		onOpen((await openThread(workshopId, userId)).id),
	);

	const renderThread = (thread) => (
		<ThreadRow thread={thread} isOpen={thread.id === openId} onPress={() => onOpen(thread.id)} />
	);
	const hint = colleagues.length
		? t("Press + to write to a colleague. Only the two of you can read it.")
		: t("Once colleagues have joined, you can write to them here.");

	return (
		<Stack grow gap="none">
			<Loaded entry={entry}>
				{({ items }) => (
					<List
						items={items
							.filter((thread) => thread.last_message)
							.sort((a, b) => b.last_message.arrival - a.last_message.arrival)}
						renderItem={renderThread}
						empty={
							<EmptyState icon="chatbubbles-outline" title={t("No messages yet")} text={hint} />
						}
					/>
				)}
			</Loaded>
			{colleagues.length > 0 && (
				<FloatingAdd label={t("New message")} onPress={() => setIsPicking(true)} />
			)}
			{isPicking && (
				<OptionSheet
					title={t("New message")}
					options={colleagues}
					onPick={startWith}
					onClose={() => setIsPicking(false)}
				/>
			)}
		</Stack>
	);
}

function ThreadRow({ thread, isOpen, onPress }) {
	const styles = useStyles();
	const name = useWorkshop().nameOf(thread.user_id);

	return (
		<Touchable aria-current={isOpen} style={[styles.row, isOpen && styles.open]} onPress={onPress}>
			<Avatar name={name} size="large" />
			<Stack grow gap="none">
				<Text bold lines={1}>
					{name}
				</Text>
				<Text size="small" tone="muted" lines={1}>
					{thread.last_message.body}
				</Text>
			</Stack>
			<CountBadge count={thread.unread_count} />
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		padding: SPACE.md,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	open: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));

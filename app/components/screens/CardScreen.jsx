import { useTranslation } from "react-i18next";
import { useCard, useListedCard } from "../../hooks/card/useCardData";
import { useEntry } from "../../hooks/common/useEntry";
import { useIsDrawn } from "../../hooks/common/useIsDrawn";
import { themedStyles, useIsDesk } from "../../hooks/theme/useTheme";
import { attachments } from "../../stores/attachments";
import { comments } from "../../stores/comments";
import { timeLogs } from "../../stores/time";
import InfoTab from "../card/InfoTab";
import FileDrop from "../files/FileDrop";
import FilesTab from "../files/FilesTab";
import Screen from "../shell/Screen";
import ThreadTab from "../thread/ThreadTab";
import TimeTab from "../time/TimeTab";
import { IconButton } from "../ui/Button";
import { Row, Stack } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import TabStrip from "../ui/TabStrip";

const TABS = ["info", "thread", "files", "time"];

export default function CardScreen({ navigation, route }) {
	const { t } = useTranslation();
	const isDesk = useIsDesk();
	const { id } = route.params;
	const tab = TABS.includes(route.params.tab) ? route.params.tab : "info";

	const entry = useCard(id);
	// On bad Wi-Fi, or none, what the board knows is there at once.
	const listed = useListedCard(!entry.data && (!entry.error || entry.error.isTemporary) && id);
	const card = entry.data ?? listed;

	const actions = entry.data && (
		<>
			<IconButton
				icon="qr-code-outline"
				label={t("Show QR")}
				onPress={() => navigation.navigate("Label", { id })}
			/>
			{!card.board.archived && (
				<IconButton
					icon="create-outline"
					label={t("Edit order")}
					onPress={() => navigation.navigate("EditCard", { id })}
				/>
			)}
		</>
	);

	return (
		<Screen
			isFullWidth={isDesk}
			entry={entry}
			title={card ? `#${card.number} ${card.title}` : t("Order")}
			subtitle={
				card && [card.reference, card.customer, card.board.name].filter(Boolean).join(" · ")
			}
			actions={actions}
		>
			{card ? (
				<Tabs
					key={id}
					card={card}
					entry={entry}
					tab={tab}
					onChange={(value) => navigation.setParams({ tab: value })}
				/>
			) : (
				<Loaded entry={entry} />
			)}
		</Screen>
	);
}

/** At a desk the thread stays in view beside the other tabs. */
function Tabs({ card, entry, tab, onChange }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const isDesk = useIsDesk();
	const isDrawn = useIsDrawn();

	// All tabs load now, so that each is there to read if the Wi-Fi then goes.
	const wanted = isDrawn && card.id;
	const thread = useEntry(comments, wanted).data;
	const files = useEntry(attachments, wanted).data;
	useEntry(timeLogs, wanted);

	const counted = (label, list) =>
		list?.items.length ? `${label} ${list.items.length}${list.next ? "+" : ""}` : label;
	const tabs = [
		{ value: "info", label: t("Info") },
		{ value: "thread", label: counted(t("Thread"), thread) },
		{ value: "files", label: counted(t("Files"), files) },
		{ value: "time", label: t("Time") },
	];

	return (
		<>
			<TabStrip tabs={tabs} value={tab} onChange={onChange} />
			<Row grow gap="none" style={styles.columns}>
				{tab !== "thread" && (
					<Stack gap="none" style={[styles.main, isDesk && styles.besideThread]}>
						{tab === "info" && (
							<InfoTab
								card={card}
								entry={entry}
								files={files?.items}
								lastComment={!isDesk && thread?.items[0]}
							/>
						)}
						{tab === "files" && <FilesTab card={card} />}
						{tab === "time" && <TimeTab card={card} />}
					</Stack>
				)}
				{(tab === "thread" || isDesk) && (
					<Stack gap="none" role="region" aria-label={t("Thread")} style={styles.thread}>
						{(isDrawn || tab === "thread") && <ThreadTab card={card} />}
					</Stack>
				)}
			</Row>
			{!card.board.archived && <FileDrop card={card} />}
		</>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	columns: { alignItems: "stretch" },
	main: { flex: 6 },
	thread: { flex: 5 },
	besideThread: { borderRightWidth: 1, borderColor: colors.line },
}));

import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/Theme";
import { useCard, useListedCard } from "../../hooks/card/useCardData";
import { useEntry } from "../../hooks/common/useEntry";
import { attachments } from "../../stores/attachments";
import { comments } from "../../stores/comments";
import { timeLogs } from "../../stores/time";
import InfoTab from "../card/InfoTab";
import Standing from "../card/Standing";
import FilesTab from "../files/FilesTab";
import Screen from "../shell/Screen";
import ThreadTab from "../thread/ThreadTab";
import TimeTab from "../time/TimeTab";
import { IconButton } from "../ui/Button";
import { Reading } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import TabStrip from "../ui/TabStrip";

export default function CardScreen({ navigation, route }) {
	const { t } = useTranslation();
	const { id, tab = "info" } = route.params;
	const entry = useCard(id);
	const card = entry.data;
	// On bad Wi-Fi, or none, what the board knows is there at once.
	const listed = useListedCard(!card && (!entry.error || entry.error.isTemporary) && id);
	const known = card ?? listed;
	// All tabs load once the card is drawn, so that each is there to read if the Wi-Fi then goes.
	const drawnId = useDeferredValue(card?.id, null);
	const thread = useEntry(comments, drawnId);
	const files = useEntry(attachments, drawnId);
	const time = useEntry(timeLogs, drawnId);

	const counted = (label, list) =>
		list?.items.length ? `${label} ${list.items.length}${list.next ? "+" : ""}` : label;
	const tabs = [
		{ value: "info", label: t("Info") },
		{ value: "thread", label: counted(t("Thread"), thread.data) },
		{ value: "files", label: counted(t("Files"), files.data) },
		{ value: "time", label: t("Time") },
	];
	const actions = card && (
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
			entry={entry}
			title={known ? `#${known.number} ${known.title}` : t("Order")}
			subtitle={known?.board.name}
			actions={actions}
		>
			{known ? (
				<TabStrip
					tabs={tabs}
					value={tab}
					onChange={(value) => navigation.setParams({ tab: value })}
				/>
			) : null}
			{listed && tab === "info" ? (
				<Reading style={styles.standing}>
					<Standing card={listed} />
				</Reading>
			) : null}
			<Loaded entry={entry}>
				{() => (
					<>
						{tab === "thread" && <ThreadTab card={card} entry={thread} files={files.data?.items} />}
						{tab === "files" && <FilesTab card={card} entry={files} />}
						{tab === "time" && <TimeTab card={card} entry={time} />}
						{!["thread", "files", "time"].includes(tab) && (
							<InfoTab card={card} files={files.data?.items} />
						)}
					</>
				)}
			</Loaded>
		</Screen>
	);
}

// Where the Info tab will have it.
const styles = StyleSheet.create({
	standing: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});

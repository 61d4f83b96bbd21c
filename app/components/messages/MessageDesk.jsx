import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useConversation, useThreads } from "../../hooks/thread/useConversation";
import Screen from "../shell/Screen";
import EmptyState from "../ui/EmptyState";
import { Reading, Stack } from "../ui/Layout";
import { Heading } from "../ui/Text";
import Conversation from "./Conversation";
import ThreadList from "./ThreadList";

/** At a desk, the list of conversations with the one whose `id` is in the address beside it. */
export default function MessageDesk({ id, isHome }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const threads = useThreads();

	return (
		<Screen isBroad isHome={isHome} entry={threads} title={t("Messages")}>
			<Reading grow gap="none" style={styles.desk}>
				<Stack style={styles.list}>
					<ThreadList
						entry={threads}
						openId={id}
						onOpen={(next) => navigation.setParams({ id: next })}
					/>
				</Stack>
				<Stack grow gap="none" style={styles.pane}>
					{id ? (
						<OpenConversation key={id} id={id} />
					) : (
						<EmptyState icon="chatbubbles-outline" title={t("Pick a conversation")} />
					)}
				</Stack>
			</Reading>
		</Screen>
	);
}

function OpenConversation({ id }) {
	const styles = useStyles();
	const { entry, other } = useConversation(id);

	return (
		<>
			<Heading style={styles.name}>{other?.display_name ?? " "}</Heading>
			<Conversation id={id} entry={entry} other={other} />
		</>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	desk: { flexDirection: "row", paddingRight: SPACE.lg, paddingBottom: SPACE.lg },
	list: { width: 380 },
	pane: { overflow: "hidden", borderRadius: RADIUS.xl, borderWidth: 1, borderColor: colors.line },
	name: {
		flexShrink: 0,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.md,
		marginBottom: SPACE.sm,
		borderBottomWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
}));

import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useClock } from "../../hooks/common/useClock";
import { useNewRelease } from "../../hooks/shell/useNewRelease";
import { describeProblem, formatSpan } from "../../locales/format";
import { useOutbox } from "../../stores/useOutbox";
import { useConnection } from "../../stores/useSession";
import Banner from "../ui/Banner";
import { layout, Stack } from "../ui/Layout";

/** Says when what is shown may be old, and when something that was written was turned down. */
export default function StatusLines({ entry }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isListingUnsent = useRoute().name === "Unsent";
	const lostAt = useConnection((connection) => connection.lostAt);
	const refused = useOutbox(({ items }) =>
		isListingUnsent ? 0 : items.filter(({ refusal }) => refusal).length,
	);
	const isOld = lostAt !== null || Boolean(entry?.data && entry.error);
	const loadNewRelease = useNewRelease();
	if (!isOld && !refused && !loadNewRelease) return null;

	return (
		<Stack gap="sm" style={layout.inset}>
			{isOld && <Age entry={entry} lostAt={lostAt} />}
			{!isOld && loadNewRelease && (
				<Banner
					text={t("A new version is ready")}
					action={{ label: t("Reload"), onPress: loadNewRelease }}
				/>
			)}
			{refused > 0 && (
				<Banner
					look="error"
					text={t("Could not be sent: {{refused}}", { refused })}
					action={{ label: t("Review"), onPress: () => navigation.navigate("Unsent") }}
				/>
			)}
		</Stack>
	);
}

function Age({ entry, lostAt }) {
	const { t } = useTranslation();
	// Live events kept a confirmed entry current up to the moment that the connection went.
	const currentAt =
		entry?.data && (entry.confirmed ? Math.max(entry.savedAt, lostAt) : entry.savedAt);
	const age = useClock((now) => (currentAt ? formatSpan(currentAt, now) : null));
	const cause = lostAt === null ? describeProblem(entry.error) : t("Offline");
	return (
		<Banner
			icon="cloud-offline-outline"
			text={age ? t("{{cause}}. Last updated {{age}} ago", { cause, age }) : cause}
		/>
	);
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";

export default function LastComment({ comment }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { nameOf, zone } = useWorkshop();
	const author = nameOf(comment.author_id) ?? t("Customer");

	return (
		<ListRow
			isCard
			isQuiet
			testID="last-comment"
			icon="chatbubble-outline"
			title={
				<Text size="small" tone="muted">
					{author} · {formatInstant(comment.created_at, zone)}
				</Text>
			}
			onPress={() => navigation.setParams({ tab: "thread" })}
		>
			<Text lines={3}>{comment.body || t("Sent a file")}</Text>
		</ListRow>
	);
}

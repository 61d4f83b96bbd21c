import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOpenCardId } from "../../hooks/shell/useOpenCardId";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import Button from "../ui/Button";
import Menu from "../ui/Menu";

/** Where a board leads to: worded buttons while there is room for them, and otherwise a menu. */
export default function BoardActions({ board }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { isAdmin } = useWorkshop();
	const isDesk = useIsDesk();
	const openId = useOpenCardId();
	const leadTo = (screen, params) => () => navigation.navigate(screen, params);

	const items = [
		{ label: t("Table"), icon: "grid-outline", onPress: leadTo("Orders", { board_id: board.id }) },
		{
			label: t("Finished orders"),
			icon: "archive-outline",
			onPress: leadTo("Finished", { id: board.id }),
		},
		isAdmin &&
			!board.archived && {
				label: t("Import orders"),
				icon: "cloud-upload-outline",
				onPress: leadTo("Import", { id: board.id }),
			},
		isAdmin && {
			label: t("Edit board"),
			icon: "create-outline",
			onPress: leadTo("EditBoard", { id: board.id }),
		},
	].filter(Boolean);

	if (!isDesk || openId) return <Menu label={t("More")} items={items} />;
	return items.map((item) => <Button key={item.label} kind="quiet" {...item} />);
}

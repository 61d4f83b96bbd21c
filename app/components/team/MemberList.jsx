import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeRole } from "../../locales/format";
import { boardLists } from "../../stores/boards";
import { Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Pill from "../ui/Pill";

export default function MemberList() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { id, members } = useWorkshop();
	const boards = useEntry(boardLists, id).data?.items ?? [];

	function describeAccess({ role, stage_ids: stageIds }) {
		if (role !== "member") return t("Sees everything");
		if (stageIds.length === 0) return t("No stages yet");

		const describeBoard = ({ name, stages }) => {
			const own = stages.filter((stage) => stageIds.includes(stage.id)).map((stage) => stage.name);
			if (own.length === 0) return [];
			return `${name}: ${own.length === stages.length ? t("All stages") : own.join(", ")}`;
		};
		return boards.flatMap(describeBoard).join(" · ");
	}

	return (
		<Stack gap="sm">
			{members.map((member) => (
				<ListRow
					isCard
					key={member.id}
					person={member.display_name}
					title={member.display_name}
					detail={describeAccess(member)}
					trailing={
						<Pill
							look={member.role === "member" ? "normal" : "brand"}
							label={member.station_only ? t("Stations only") : describeRole(member.role)}
						/>
					}
					onPress={() => navigation.navigate("Member", { id: member.id })}
				/>
			))}
		</Stack>
	);
}

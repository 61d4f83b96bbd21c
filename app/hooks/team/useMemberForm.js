import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { memberChangeInput } from "../../../rules/inputs/workshops.js";
import { changeMember, handOver } from "../../stores/team";
import { confirm } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { useForm } from "../forms/useForm";
import { useLeaveGuard } from "../forms/useLeaveGuard";
import { useWorkshop } from "../workshop/useWorkshop";

const NO_CHANGE = { role: undefined, add_stage_ids: [], remove_stage_ids: [] };

const without = (ids, unwanted) => ids.filter((id) => !unwanted.includes(id));

/**
 * The form holds only what was changed on it, and shows that over the member as they are now.
 * What another admin changes meanwhile therefore appears, and stands.
 */
export function useMemberForm(member) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { id, ifPlanAllows } = useWorkshop();

	const form = useForm({
		initialValues: NO_CHANGE,
		schema: memberChangeInput,
		onSubmit: (change) => changeMember(member, change).then(close),
	});
	const leave = useLeaveGuard(form.isDirty);
	const close = () => leave(navigation.goBack);

	const { role = member.role, add_stage_ids: added, remove_stage_ids: removed } = form.values;

	function setStages(ids) {
		form.set("add_stage_ids", without(ids, member.stage_ids));
		form.set("remove_stage_ids", without(member.stage_ids, ids));
	}

	const [makeOwner] = useAction(async () => {
		const question = {
			title: t("Make {{name}} the owner?", { name: member.display_name }),
			text: t("You stay on as an admin. Only the new owner can hand it back."),
			yes: t("Hand over"),
		};
		if (await confirm(question)) await handOver(id, member.user_id).then(close);
	});

	return {
		form,
		role: {
			value: role,
			onChange: (chosen) => form.set("role", chosen === member.role ? undefined : chosen),
		},
		stages: { value: without([...member.stage_ids, ...added], removed), onChange: setStages },
		makeOwner: () => (member.role === "admin" ? makeOwner() : ifPlanAllows("owner", makeOwner)),
		close,
	};
}

import { useTranslation } from "react-i18next";
import { holdInput } from "../../../rules/inputs/cards.js";
import { usualHoldReasons } from "../../hooks/card/holdReasons";
import { useAction } from "../../hooks/common/useAction";
import { useForm } from "../../hooks/forms/useForm";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";

/**
 * A usual reason holds in one press. It closes once `onHold(reason)` has succeeded, and while it
 * `isAside` it is out of the way but keeps what was typed.
 */
export default function HoldSheet({ title, isAside, onHold, onClose }) {
	const { t } = useTranslation();
	const hold = (reason) => onHold(reason).then(onClose);

	const [holdFor] = useAction(hold);
	const form = useForm({
		initialValues: { reason: "" },
		schema: holdInput,
		onSubmit: ({ reason }) => hold(reason),
	});

	if (isAside) return null;

	return (
		<FormSheet form={form} title={title} action={t("Put on hold")} onClose={onClose}>
			<Text tone="muted">{t("Timers stop. Deadlines stay as they are.")}</Text>
			{usualHoldReasons(t).map(({ value, label }) => (
				<ListRow isCard key={value} title={label} onPress={() => holdFor(value)} />
			))}
			<Field label={t("Another reason")} onSubmit={form.submit} {...form.field("reason")} />
		</FormSheet>
	);
}

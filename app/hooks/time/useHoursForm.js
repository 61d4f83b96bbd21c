import { useState } from "react";
import { readHours } from "../../../rules/numbers.js";
import { toIso } from "../../../rules/time.js";
import { dayOf, daysBetween, inZone } from "../../../rules/zones.js";
import { formatMinutes } from "../../locales/format";
import { t } from "../../locales/i18n";
import { serverNow } from "../../services/clock";
import { correctTime } from "../../stores/time";
import { enqueue } from "../../stores/useOutbox";
import { useForm } from "../forms/useForm";
import { useWorkshop } from "../workshop/useWorkshop";

/** The form that corrects `entry`, or with none adds hours to `card`, which needs no connection. */
export function useHoursForm({ entry, card, onSaved }) {
	const { zone } = useWorkshop();
	const endedAt = () => entry?.ended_at ?? serverNow();
	const [initialValues] = useState({
		hours: entry ? formatMinutes(entry.minutes) : "",
		stage_id: (entry ?? card).stage_id,
		day: dayOf(endedAt(), zone),
	});

	function read({ hours, stage_id: stageId, day }) {
		const { value: minutes, reason } = readHours(hours);
		if (reason) return { problems: [{ field: "hours", reason }] };
		if (day > dayOf(serverNow(), zone))
			return { problems: [{ field: "day", message: t("Pick today or an earlier day") }] };

		// On another day the work ends at the same time of day.
		const shift = daysBetween(dayOf(endedAt(), zone), day);
		const moved = toIso(inZone(endedAt(), zone).add(shift, "days").valueOf());
		return { value: { minutes, stage_id: stageId, ended_at: moved } };
	}

	// Only what was changed is sent, so that a colleague's correction of the rest stands.
	const changesOf = (input, values) => ({
		...(values.hours !== initialValues.hours && { minutes: input.minutes }),
		...(values.stage_id !== initialValues.stage_id && { stage_id: input.stage_id }),
		...(values.day !== initialValues.day && { ended_at: input.ended_at }),
	});

	async function onSubmit(input, { id, values }) {
		if (entry) await correctTime(entry.id, changesOf(input, values));
		else await enqueue("time", card.id, `#${card.number}`, { ...input, id });

		onSaved();
	}

	return useForm({ initialValues, read, onSubmit });
}

import moment from "moment";
import { check } from "../../../rules/inputs/basics.js";
import { calendarInput } from "../../../rules/inputs/calendar.js";
import { addDays, daysBetween } from "../../../rules/zones.js";
import { changeWorkshop } from "../../stores/team";
import { useAction } from "../common/useAction";
import { useForm } from "../forms/useForm";
import { useWorkshop } from "../workshop/useWorkshop";

const TYPED_TIMES = ["H:mm", "HH:mm", "H.mm", "HH.mm", "H", "HH", "Hmm", "HHmm", "ha", "h:mma"];

/** "8", "8.30" or "5 pm" as the calendar writes it. Anything else stays, for the check to refuse. */
function readTime(typed) {
	const time = moment.utc(typed.replaceAll(" ", ""), TYPED_TIMES, "en", true);
	return time.isValid() ? time.format("HH:mm") : typed;
}

// Each part is saved into the calendar as it is now, so that another admin's change to the rest stands.

export function useWorkingHoursForm(onSaved) {
	const { id, calendar } = useWorkshop();

	return useForm({
		initialValues: { days: calendar.days, opens: calendar.opens, closes: calendar.closes },
		read: ({ days, opens, closes }) =>
			check(calendarInput, {
				...calendar,
				days,
				opens: readTime(opens),
				closes: readTime(closes).replace("00:00", "24:00"),
			}),
		onSubmit: (changed) => changeWorkshop(id, { calendar: changed }).then(onSaved),
	});
}

export function useClosingForm(today, onSaved) {
	const { id, calendar } = useWorkshop();

	function read({ first, last }) {
		if (last < first) return { problems: [{ field: "last", reason: "range_reversed" }] };

		const length = daysBetween(first, last) + 1;
		const days = Array.from({ length }, (_, offset) => addDays(first, offset));
		const { value, problems } = check(calendarInput, {
			...calendar,
			closed_days: [...calendar.closed_days, ...days],
		});
		return problems ? { problems: [{ ...problems[0], field: "last" }] } : { value };
	}

	const form = useForm({
		initialValues: { first: today, last: today },
		read,
		onSubmit: (changed) => changeWorkshop(id, { calendar: changed }).then(onSaved),
	});

	// Most closings are one day long, so the last day follows the first until it is set apart.
	function setFirst(day) {
		const { first, last } = form.values;
		form.set("first", day);
		if (last === first || last < day) form.set("last", day);
	}

	return { ...form, setFirst };
}

export function useReopening() {
	const { id, calendar } = useWorkshop();

	const [reopen] = useAction(({ first, last }) => {
		const kept = calendar.closed_days.filter((day) => day < first || day > last);
		return changeWorkshop(id, { calendar: { ...calendar, closed_days: kept } });
	});

	return reopen;
}

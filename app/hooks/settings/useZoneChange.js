import moment from "moment";
import { useTranslation } from "react-i18next";
import { inZone } from "../../../rules/zones.js";
import { serverNow } from "../../services/clock";
import { changeWorkshop, places } from "../../stores/team";
import { confirm } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { useWorkshop } from "../workshop/useWorkshop";

const CLOCK = "ddd HH:mm";

/** Changes the workshop's zone, once the admin has seen what that does to every deadline. */
export function useZoneChange() {
	const { t, i18n } = useTranslation();
	const { id, zone } = useWorkshop();

	const [changeZone] = useAction(async (wanted) => {
		if (wanted === zone) return;

		const place = places.get(i18n.language).items.find((each) => each.time_zone === wanted);
		const example = inZone(serverNow(), zone).startOf("hour");
		const question = {
			title: t("Change the time zone?"),
			text: t(
				"Deadlines stay at the same moment, so one that reads {{before}} will read {{after}}. Working hours and morning reminders follow the new clock.",
				{
					before: example.format(CLOCK),
					after: moment.utc(example.valueOf()).add(place.utc_offset, "minutes").format(CLOCK),
				},
			),
			yes: t("Change time zone"),
		};

		if (await confirm(question)) await changeWorkshop(id, { time_zone: wanted });
	});

	return changeZone;
}

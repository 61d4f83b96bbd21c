import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { calendarOf } from "../../../rules/calendar.js";
import { addZone } from "../../../rules/zones.js";
import { account, ME, selectWorkshop } from "../../stores/account";
import { showLimit } from "../../stores/useOverlays";
import { usePreferences } from "../../stores/usePreferences";
import { useSession } from "../../stores/useSession";

export const WorkshopContext = createContext(null);

/** The workshop that the user is in, with their place in it. */
export const useWorkshop = () => use(WorkshopContext);

export const useAccount = (select) =>
	useStore(account.store, (entries) => entries[ME]?.data && select(entries[ME].data));

export function useSelectedWorkshop() {
	const workshopId = usePreferences((preferences) => preferences.workshopId);
	const isOnStation = useSession((session) => session.isOnStation);

	// As text, so that a reload which brings nothing new redraws nothing.
	const text = useAccount(({ user, workshops }) => {
		const workshop = workshops.find(({ id }) => id === workshopId) ?? workshops[0];
		return workshop && JSON.stringify([user.id, workshop, workshops.map((each) => each.zone_data)]);
	});

	return useMemo(
		() => (text ? describeWorkshop(...JSON.parse(text), isOnStation) : null),
		[text, isOnStation],
	);
}

/** How often the workshop on screen has been left, lost or deleted. Its screens go with it. */
export function useDepartures(workshop) {
	const [seen, setSeen] = useState({ id: workshop?.id, departures: 0 });

	if (seen.id !== workshop?.id) {
		const isGone = seen.id && !account.get(ME)?.workshops.some(({ id }) => id === seen.id);
		setSeen({ id: workshop?.id, departures: seen.departures + (isGone ? 1 : 0) });
	}

	return seen.departures;
}

function describeWorkshop(userId, workshop, zones, isOnStation) {
	zones.forEach(addZone);
	const people = new Map(workshop.people.map((person) => [person.user_id, person]));
	const plan = workshop.plan_status;

	// On a station an admin has a member's rights, in every stage.
	const own = people.get(userId);
	const me = isOnStation ? { ...own, role: "member" } : own;

	return {
		id: workshop.id,
		name: workshop.name,
		phone: workshop.phone,
		zone: workshop.time_zone,
		calendar: calendarOf(workshop),
		plan,
		me,
		isAdmin: me.role !== "member",
		isOnStation,
		people: workshop.people,
		members: workshop.people.filter(({ active }) => active),
		adminNames: workshop.people
			.filter(({ active, role }) => active && role !== "member")
			.map((admin) => admin.display_name)
			.join(", "),
		person: (id) => people.get(id),
		nameOf: (id) => people.get(id)?.display_name,
		worksIn: (stageId) => own.role !== "member" || me.stage_ids.includes(stageId),
		/** Runs `action` if the plan has room for one more `thing`, and else shows why not. */
		ifPlanAllows: (thing, action) =>
			plan.refusals[thing] ? showLimit(plan.refusals[thing], action) : action(),
	};
}

/** For a board, card or conversation opened by a link: it is held back until its workshop is the one. */
export function useInOwnWorkshop(entry, workshopId = entry.data?.workshop_id) {
	const isInView = useIsFocused();
	const isElsewhere = useWorkshop().id !== workshopId && Boolean(workshopId);
	useEffect(() => {
		if (isElsewhere && isInView) selectWorkshop(workshopId);
	}, [isElsewhere, isInView, workshopId]);
	return isElsewhere ? {} : entry;
}

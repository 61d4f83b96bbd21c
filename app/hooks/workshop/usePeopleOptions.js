import { useWorkshop } from "./useWorkshop";

/** The active members as a picker's options, after one for no member that is called `noneLabel`. */
export function usePeopleOptions(noneLabel, isOffered = () => true) {
	const people = useWorkshop()
		.members.filter(isOffered)
		.map(({ user_id: value, display_name: name, handle }) => ({
			value,
			label: name,
			person: name,
			detail: `@${handle}`,
		}));
	return noneLabel ? [{ value: null, label: noneLabel }, ...people] : people;
}

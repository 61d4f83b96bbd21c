import { useEffect, useMemo, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { boardLists, boards } from "../../stores/boards";
import { useEntry } from "../common/useEntry";
import { useIsInView } from "../common/useIsInView";
import { useWorkshop } from "../workshop/useWorkshop";

const NO_ENTRIES = [];
const ignoreChanges = () => () => {};

/**
 * An entry whose data is the workshop's live `boards` and their open `cards`. They come from the
 * boards that the device keeps, so they are there offline. `missing` names those that it lacks.
 */
export function useOpenCards() {
	const list = useEntry(boardLists, useWorkshop().id);
	const live = useMemo(() => list.data?.items.filter(({ archived }) => !archived), [list.data]);
	const entries = useBoardEntries(live);

	const data = useMemo(() => {
		if (!live?.every((_, index) => entries[index])) return undefined;
		return {
			boards: live,
			cards: entries.flatMap((entry) => entry.data?.cards ?? []),
			missing: live.filter((_, index) => !entries[index].data).map(({ name }) => name),
		};
	}, [live, entries]);

	return { ...list, data };
}

/** Like useEntry for several boards. A covered screen keeps what it had, and so does no work. */
function useBoardEntries(wanted = NO_ENTRIES) {
	const isInView = useIsInView();
	const pick = useShallow((all) => wanted.map(({ id }) => all[id]));
	const entries = useSyncExternalStore(isInView ? boards.store.subscribe : ignoreChanges, () =>
		pick(boards.store.getState()),
	);

	useEffect(() => {
		if (!isInView) return;
		wanted.forEach(({ id }, index) => (entries[index]?.stale ?? true) && boards.load(id));
	}, [wanted, entries, isInView]);

	return entries;
}

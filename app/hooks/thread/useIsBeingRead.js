import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { watchThread } from "../../stores/comments";
import { useIsInView } from "../common/useIsInView";

function watchAppState(notify) {
	const subscription = AppState.addEventListener("change", notify);
	return () => subscription.remove();
}

/** Whether someone can be reading the thread of a card or conversation, so that it needs no banner. */
export function useIsBeingRead(id) {
	const isAwake = useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");
	const isBeingRead = useIsInView() && isAwake;

	useEffect(() => (isBeingRead ? watchThread(id) : undefined), [id, isBeingRead]);

	return isBeingRead;
}

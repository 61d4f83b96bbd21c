import { create } from "zustand";
import { describeProblem } from "../locales/format";

/** What lies over the screen: a toast, a question, or the prompt at a plan's limit. */
export const useOverlays = create(() => ({
	toast: null,
	question: null,
	limit: null,
	afterUpgrade: null,
}));

/** `toast` is `{ text, tone, icon, action: { label, onPress } }`. */
export const showToast = (toast) => useOverlays.setState({ toast });

export const hideToast = () => useOverlays.setState({ toast: null });

export function showProblem(problem) {
	if (problem.code === "plan_limit") showLimit(problem);
	else showToast({ text: describeProblem(problem), tone: "error" });
}

/** Asks `{ title, text, yes, no, isDestructive }`, and gives whether the user agreed. */
export const confirm = (question) =>
	new Promise((resolve) => {
		const answer = (agreed) => {
			useOverlays.setState({ question: null });
			resolve(agreed);
		};
		useOverlays.setState({ question: { ...question, answer } });
	});

/** `afterUpgrade` is what the admin was about to do. */
export const showLimit = (limit, afterUpgrade = null) =>
	useOverlays.setState({ limit, afterUpgrade });

export const hideLimit = () => useOverlays.setState({ limit: null });

import { create } from "zustand";
import { describeProblem } from "../locales/format";

/** What lies over the screen: a toast, news that waits its turn, a question, or the prompt at a plan's limit. */
export const useOverlays = create(() => ({
	toast: null,
	news: [],
	question: null,
	limit: null,
	afterUpgrade: null,
}));

let lastId = 0;

/** Answers the user's own press, with `{ text, tone, icon, action: { label, onPress } }`. */
export const showToast = (toast) => useOverlays.setState({ toast: { ...toast, id: ++lastId } });

/** Queues a toast that came unasked. It replaces one with the same `subject`. */
export function showNews(toast) {
	const { news } = useOverlays.getState();
	const others = news.filter(({ subject }) => subject !== toast.subject);

	useOverlays.setState({ news: [...others, { ...toast, id: ++lastId }] });
}

export const dismissToast = (shown) =>
	useOverlays.setState(({ toast, news }) => ({
		toast: toast === shown ? null : toast,
		news: news.filter((other) => other !== shown),
	}));

export const hideToast = () => useOverlays.setState({ toast: null, news: [] });

export function showProblem(problem) {
	if (problem.isForNobody) return;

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

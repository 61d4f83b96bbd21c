// Arguments for navigate() to the places that are more than a screen's name.

const inTabs = (screen, params) => ["Tabs", { screen, params }, { pop: true }];

/** Boards opens on its list, or `asLeft` on the board that was open. */
export const toTab = (name, { asLeft = false } = {}) =>
	name === "BoardsTab" && !asLeft ? inTabs(name, { screen: "Boards", pop: true }) : inTabs(name);

export const toBoard = (id) =>
	inTabs("BoardsTab", { screen: "Board", params: { id }, initial: false, pop: true });

/** The route of the tabs, open on a board. */
export function tabsOnBoard(params) {
	const boards = { index: 1, routes: [{ name: "Boards" }, { name: "Board", params }] };
	return { name: "Tabs", state: { routes: [{ name: "BoardsTab", state: boards }] } };
}

/** Null for a notice that leads nowhere. */
export function toNoticeTarget({ kind, details, card_id: cardId, thread_id: threadId }, userId) {
	if (threadId) return ["Conversation", { id: threadId }];
	if (details?.wording === "many_at_risk") return ["Jobs", { show: "risk" }];
	if (details?.wording?.startsWith("many_")) return ["Jobs", { holder: userId }];
	if (!cardId) return null;

	return ["Card", kind === "mention" ? { id: cardId, tab: "thread" } : { id: cardId }];
}

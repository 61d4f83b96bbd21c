import { noticeService } from "../services/notices";
import { account, ME, updateAccount } from "./account";
import { createPagedCache, withItem } from "./paged-cache";
import { throttled } from "./throttled";

export const INBOX = "inbox";

export const notices = createPagedCache({
	keptAs: "notices",
	fetchPage: (_key, cursor) => noticeService.list(cursor),
});

const updateItems = (isAffected, change) =>
	notices.update(INBOX, (inbox) =>
		inbox.items.some(isAffected)
			? {
					...inbox,
					items: inbox.items.map((notice) =>
						isAffected(notice) ? { ...notice, ...change } : notice,
					),
				}
			: inbox,
	);

export function applyNoticesRead({ ids, unread }) {
	updateItems((notice) => !ids || ids.includes(notice.id), { read: true });
	updateAccount(() => ({ unread_notices: unread }));
}

/** With no ids, all of them. */
export const markRead = (ids) => noticeService.markRead({ ids }).then(applyNoticesRead);

/** Where this fails the mentions stay unread, and it is tried again when the thread is next shown. */
export async function markMentionsRead(cardId) {
	if (!account.get(ME)?.unread_notices) return;
	await noticeService.markRead({ mentions_on: cardId }).then(applyNoticesRead, () => {});
}

// The badge is asked for and not counted up, as a reply may hold the new notice already.
const recount = throttled(() => account.invalidate(ME), 100);

export function applyNotice(notice) {
	notices.update(INBOX, (inbox) => withItem(inbox, notice));
	recount();
}

export function dropNotices({ ids }) {
	notices.update(INBOX, (inbox) => ({
		...inbox,
		items: inbox.items.filter(({ id }) => !ids.includes(id)),
	}));
	recount();
}

export const retitleNotices = ({ card_id: id, card }) =>
	updateItems((notice) => notice.card_id === id, { title: card?.title ?? null });

import { noticeService } from "../services/notices";
import { onLive } from "../services/socket";
import { account, ME, updateAccount } from "./account";
import { onCardEvent } from "./card-events";
import { createPagedCache, withItem } from "./paged-cache";
import { throttled } from "./throttled";

export const INBOX = "inbox";

export const notices = createPagedCache({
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

function applyRead({ ids, unread }) {
	updateItems((notice) => !ids || ids.includes(notice.id), { read: true });
	updateAccount(() => ({ unread_notices: unread }));
}

/** With no ids, all of them. */
export const markRead = (ids) => noticeService.markRead(ids).then(applyRead);

// The badge is asked for and not counted up, as a reply may hold the new notice already.
const recount = throttled(() => account.invalidate(ME), 100);

onLive("notices.read", applyRead);
onLive("notice.new", (notice) => {
	notices.update(INBOX, (inbox) => withItem(inbox, notice));
	recount();
});
onCardEvent((id, card) =>
	updateItems((notice) => notice.card_id === id, { title: card?.title ?? null }),
);

import { apiSettings } from "../services/http";
import { onLive } from "../services/socket";
import { account, applyMember, applyPlan, ME } from "./account";
import { dropFile, refetchAttachments } from "./attachments";
import { applyLayout, placeOnBoards } from "./boards";
import { followCardAccess } from "./card-events";
import { applyLayoutToCards, applySummary, cards, refetchHistory } from "./cards";
import { applyComment, dropComment } from "./comments";
import { displays } from "./displays";
import { applyMessage, applyThreadRead } from "./messages";
import { applyNotice, applyNoticesRead, dropNotices, retitleNotices } from "./notices";
import { placeInLists } from "./orders";
import { refreshAlarmsSoon } from "./push";
import { stations } from "./stations";
import { catchUp } from "./sync";
import { invites, members, purchases } from "./team";
import { applyEntry, dropEntry, hideTimeLogTitles } from "./time";

const reloadAccount = () => account.reload(ME);
const invalidateByWorkshop = (cache) => (event) => cache.invalidate(event.workshop_id);

const ON_CARD = [
	followCardAccess,
	applySummary,
	placeOnBoards,
	placeInLists,
	retitleNotices,
	hideTimeLogTitles,
	refreshAlarmsSoon,
];

/** What each live event does to the stores, in order. */
const LIVE_EVENTS = {
	connect: [catchUp],
	// A station gets this in place of an event that may not be for a shared device.
	refresh: [catchUp],
	disconnect: [() => apiSettings.onReachable(false)],

	"card.created": ON_CARD,
	"card.changed": ON_CARD,
	"card.moved": ON_CARD,
	"import.changed": [catchUp],
	"board.changed": [applyLayout, applyLayoutToCards],

	"comment.new": [applyComment],
	"comment.changed": [applyComment],
	"comment.removed": [dropComment, refetchHistory],
	"attachment.new": [refetchAttachments],
	"attachment.removed": [dropFile, refetchHistory],
	"time.changed": [applyEntry],
	"time.removed": [dropEntry, refetchHistory],

	"dm.new": [applyMessage],
	"dm.read": [applyThreadRead],

	"notice.new": [applyNotice],
	"notices.read": [applyNoticesRead],
	"notices.withdrawn": [dropNotices],

	// Who can read a card, and who gets it next, follow from the team.
	"member.changed": [applyMember, invalidateByWorkshop(members), cards.invalidateAll],
	"plan.changed": [applyPlan, invalidateByWorkshop(invites), invalidateByWorkshop(purchases)],
	"devices.changed": [invalidateByWorkshop(stations), invalidateByWorkshop(displays)],
	// A new time zone needs its data, which the event does not carry.
	"workshop.changed": [reloadAccount],
	"access.changed": [reloadAccount],
};

export function followLiveEvents() {
	for (const [name, handlers] of Object.entries(LIVE_EVENTS)) {
		for (const handler of handlers) onLive(name, handler);
	}
}

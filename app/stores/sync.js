// Catching up after a gap in the live events, and dropping what the user may no longer read.
import { cardService } from "../services/cards";
import { onClockJump } from "../services/clock";
import { isLive, joinWorkshops, reopenSocket } from "../services/socket";
import { offlineCopies } from "../services/storage";
import { account, ME } from "./account";
import { boardLists, boards } from "./boards";
import { INBOX, notices } from "./notices";
import { refreshAlarms, registerForPush } from "./push";
import { eachCache, forget } from "./server-cache";
import { ownTimeLogs } from "./time";
import { flushOutbox } from "./useOutbox";
import { ownId } from "./useSession";

const CACHE_CHECK_DELAY = 1_000;
const MOST_CHECKED = 1_000;

const workshopIds = () => account.get(ME)?.workshops.map(({ id }) => id) ?? [];

/** Reads only after joining, so that nothing falls between a reply and the first event. */
export async function catchUp() {
	flushOutbox();
	await joinWorkshops(workshopIds());
	eachCache((cache) => cache !== account && cache.invalidateAll());
	await account.reload(ME);
	setTimeout(() => ownId() && tendInBackground(), CACHE_CHECK_DELAY);
}

// What fails here is tried again at the next catch-up.
const tendInBackground = () =>
	Promise.allSettled([refreshCache(), notices.load(INBOX), registerForPush(), refreshAlarms()]);

export const wake = () => (isLive() ? catchUp() : reopenSocket());

onClockJump(() => ownId() && wake());

/** Keeps offline copies fresh, and drops cards that left the user's sight while they were away. */
async function refreshCache() {
	const keys = (await offlineCopies.keys()).map((key) => key.split("/"));
	const idsOf = (kind) => keys.filter(([name]) => name === kind).map(([, id]) => id);

	const cardIds = idsOf("cards").slice(0, MOST_CHECKED);
	const { ids: visible } = cardIds.length ? await cardService.stillVisible(cardIds) : {};
	for (const id of cardIds) if (!visible.includes(id)) forget(id, "card_hidden");
	for (const id of idsOf("boards")) if (!boards.isShown(id)) await boards.load(id);

	// Offline, these lead to what else is kept, also for someone who only ever followed a link.
	for (const cache of [boardLists, ownTimeLogs]) {
		for (const id of workshopIds()) if (!cache.isShown(id)) await cache.load(id);
	}
}

const grantsOf = (me) =>
	me.workshops.flatMap(({ id, people }) => {
		const { role, stage_ids: stageIds } = people.find((person) => person.user_id === me.user.id);
		return [id, ...stageIds, ...(role === "member" ? [] : [`${id} admin`])];
	});

// What is on screen stays until its reload answers, so that a half-typed form survives.
function dropKeptData() {
	offlineCopies.remove((key) => !key.startsWith("account/"));
	eachCache((cache) => cache !== account && cache.drop((key) => !cache.isShown(key)));
}

account.store.subscribe(async ({ [ME]: entry }, { [ME]: previous }) => {
	if (entry?.stale) account.load(ME);
	if (!entry?.data || entry.data.workshops === previous?.data?.workshops) return;
	const [now, before] = [grantsOf(entry.data), previous?.data ? grantsOf(previous.data) : []];
	const hasLost = before.some((grant) => !now.includes(grant));
	if (hasLost) dropKeptData();
	if (!hasLost && now.length === before.length) return;
	if (isLive()) await joinWorkshops(workshopIds());
	if (isLive() || previous?.data) eachCache((cache) => cache !== account && cache.invalidateAll());
});

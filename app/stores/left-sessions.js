// Sessions that their users have left on this device, and that the server has yet to hear the end of.
import { accountService } from "../services/accounts";
import { createVault } from "../services/device/session-vault";
import { apiSettings } from "../services/http";
import { sendOutboxOf } from "./useOutbox";
import { ownId } from "./useSession";

const RETRY_DELAY = 10_000;

const vault = createVault("left-sessions");
const readAll = async () => (await vault.read().catch(() => null)) ?? [];

let retry = null;
let turn = Promise.resolve();

// One change at a time, as reading and writing the list are separate steps.
function changeAll(change) {
	turn = turn
		.catch(() => {})
		.then(readAll)
		.then(change)
		.then((all) => (all.length ? vault.write(all) : vault.clear()));
	return turn;
}

export const leaveSession = (session) =>
	changeAll((all) => [...all, { ...session, serverUrl: apiSettings.serverUrl }]);

export async function endLeftSessions() {
	// A phone can be pointed at another server, which must not be shown these tokens.
	const sessions = (await readAll()).filter(({ serverUrl }) => serverUrl === apiSettings.serverUrl);
	const outcomes = await Promise.all(sessions.map(tryToEnd));

	clearTimeout(retry);
	if (outcomes.includes(false)) retry = setTimeout(endLeftSessions, RETRY_DELAY);
}

async function tryToEnd(session) {
	// Someone who has signed in again sends their own outbox.
	if (session.userId !== ownId() && (await sendOutboxOf(session)) > 0) return false;

	try {
		await accountService.signOut(session.token);
	} catch (error) {
		if (error.isTemporary) return false;
	}

	await changeAll((all) => all.filter(({ token }) => token !== session.token));
	return true;
}

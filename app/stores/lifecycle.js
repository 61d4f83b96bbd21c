// Starting, signing in and signing out.
import { accountService } from "../services/accounts";
import { checkClock, restoreClock, serverNow } from "../services/clock";
import { alarms } from "../services/device/alarms";
import { environment } from "../services/device/environment";
import { onAnyInput } from "../services/device/input";
import { createVault } from "../services/device/session-vault";
import { apiSettings } from "../services/http";
import { closeSocket, openSocket } from "../services/socket";
import { stationService } from "../services/stations";
import { offlineCopies, chooseAccount, draftShelf, flushCache } from "../services/storage";
import { account, ME } from "./account";
import { boards } from "./boards";
import { endLeftSessions, leaveSession } from "./left-sessions";
import { followLiveEvents } from "./live-events";
import { eachCache } from "./server-cache";
import { wake } from "./sync";
import { noteTouch, restoreStation, useThisStation, watchForIdleness } from "./this-station";
import { allPrepared, discardOutbox, restoreOutbox, useOutbox } from "./useOutbox";
import { hideToast } from "./useOverlays";
import { restorePreferences } from "./usePreferences";
import { ownId, useConnection, useSession } from "./useSession";

const FIRST_DRAWING = 150;

const sessionVault = createVault("session");

export async function startApp() {
	followLiveEvents();
	const [session] = await Promise.all([
		sessionVault.read().catch(() => null),
		restorePreferences(),
		restoreClock(),
		restoreStation(),
	]);

	if (session) await begin(session);
	useSession.setState({ started: true });
	endLeftSessions();
}

async function begin({ token, userId, isOnStation = false }) {
	apiSettings.token = token;
	chooseAccount(userId);
	account.load(ME);

	// A page that opens on a board asks for it now, and not after its first drawing.
	const boardId = environment.linkedBoardId();
	if (boardId) boards.load(boardId);
	restoreOutbox();

	// The first screen is drawn first. Whatever happens meanwhile is caught up with on connecting.
	setTimeout(() => apiSettings.token === token && openSocket(), FIRST_DRAWING);
	useSession.setState({ userId, isOnStation });
	await watchForIdleness(leave);
}

export const signUp = (input) => accountService.signUp(input).then(enter);
export const signIn = (input) => accountService.signIn(input).then(enter);
export const answerChallenge = (input) => accountService.answerChallenge(input).then(enter);

async function enter(reply) {
	if (!reply.totp_required) await open({ token: reply.token, userId: reply.user.id });
	return reply;
}

export async function signInOnStation(input) {
	const { token } = await stationService.signIn(useThisStation.getState().token, input);

	noteTouch();
	await open({ token, userId: input.user_id, isOnStation: true });
}

const open = (session) => sessionVault.write(session).then(() => begin(session));

export const signOut = () => discardOutbox().then(leave);

/**
 * The device forgets the session at once, as the next person may be waiting. The server is told
 * when it can be, after it has been sent what is still in the outbox.
 */
export async function leave() {
	// A photo that is still being made smaller belongs in this person's outbox.
	await allPrepared();
	if (!apiSettings.token) return;

	await Promise.all([
		leaveSession({ token: apiSettings.token, userId: ownId() }),
		draftShelf.clear(),
	]);
	await end();
	endLeftSessions();
}

/** A session that the server ended keeps what is unsent, for when its user signs in again. */
const end = () => apiSettings.token && Promise.all([forgetUser(), sessionVault.clear()]);

function forgetUser() {
	apiSettings.token = null;
	closeSocket();

	useSession.setState({ userId: null, isOnStation: false });
	useOutbox.setState({ items: [], tries: {} });
	hideToast();
	eachCache((cache) => cache.drop(() => true));
	return Promise.all([offlineCopies.clear(), alarms.clear()]);
}

/** A browser's tabs share one session, so each follows another's signing in or out. */
async function followOtherTab() {
	const session = await sessionVault.read();
	if (apiSettings.token && session?.token !== apiSettings.token) await forgetUser();
	if (session && !apiSettings.token) begin(session);
}

onAnyInput(noteTouch);
sessionVault.onChangeElsewhere(followOtherTab);
apiSettings.onSignedOut = end;
apiSettings.onReachable = (isReachable) => {
	const { lostAt } = useConnection.getState();
	if (isReachable !== (lostAt === null))
		useConnection.setState({ lostAt: isReachable ? null : serverNow() });
};
environment.onSleep(flushCache);
environment.onWake(() => {
	watchForIdleness(leave);
	checkClock();
	endLeftSessions();
	if (apiSettings.token) wake();
});

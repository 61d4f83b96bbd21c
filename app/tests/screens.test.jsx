import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import * as routes from "../navigation/routes";
import { signOut } from "../stores/lifecycle";
import { chooseServer, looseText, openApp, signInAs } from "./support/app";
import { callerFor, DEMO_OWNER, openShop } from "./support/server";

const ROUTES = Object.assign({}, ...Object.values(routes));
const demo = {};

// A route, what it has to show, the values in its path, and its query.
const SIGNED_OUT = [
	["SignIn", "Server address"],
	["SignUp", "Your name"],
	["Invite", "Join Test Works", () => demo.invite.token],
	["ResetPassword", /This link was used or has expired/, () => "a-token"],
	["Claim", /This link was used or has expired/, () => "a-token"],
	["Enrol", /This station was revoked/, () => "a-token"],
];
const SIGNED_IN = [
	["Boards", "Machining"],
	["Board", /Garden gate/, () => demo.board.id],
	["Workload", "Inspect"],
	["Scan", "Order or job number"],
	["Messages", "Priya Shah"],
	["Inbox", /New message from Priya Shah/],
	["Card", /Two leaves/, () => demo.card.id],
	["Card", /Drawing revision B/, () => demo.card.id, () => "?tab=thread"],
	["Card", /Gate, revision B/, () => demo.card.id, () => "?tab=files"],
	["Card", /An Trần/, () => demo.card.id, () => "?tab=time"],
	["NewCard", /Quantity/, () => demo.board.id],
	["EditCard", /Quantity/, () => demo.card.id],
	["Label", /Garden gate/, () => demo.card.id],
	["Code", /Two leaves/, () => demo.card.qr_token],
	["Finished", /Done/, () => demo.board.id],
	["Search", "Search"],
	["Orders", /^Fabrication · /],
	["Jobs", /Garden gate/, null, () => `?holder=${demo.card.holder_id}`],
	["Conversation", /last tin of black primer/, () => demo.thread.id],
	["Menu", "My hours"],
	["MyHours", "No time logged yet"],
	["Plan", /\d+ days left/],
	["NewBoard", "Board name"],
	["EditBoard", "Archive board", () => demo.board.id],
	["Team", /Tomasz Wójcik/],
	["Member", "Remove from the workshop", () => demo.member.id],
	["NewInvite", "Create invite link"],
	["NewWorker", "4 to 8 digits"],
	["Import", "Choose a file", () => demo.board.id],
	["Export", "Export to Excel"],
	["Report", /Promises kept/],
	["ReportOrders", /Done/, null, () => "?group=finished&from=2020-01-01&to=2099-01-01"],
	["Workshops", "Keller Metalworks"],
	["Settings", "Text size"],
	["TwoFactor", "Set it up"],
	["Unsent", "Everything has been sent"],
];

beforeAll(async () => {
	const marta = await callerFor(DEMO_OWNER);
	const workshop = `/workshops/${(await marta.call("GET /me")).workshops[0].id}`;
	const { id: cardId } = (await marta.list(`${workshop}/open-cards`)).find(({ title }) =>
		title.startsWith("Garden gate"),
	);
	demo.card = await marta.call(`GET /cards/${cardId}`);
	demo.board = demo.card.board;
	[demo.thread] = await marta.list(`${workshop}/threads`);
	demo.member = (await marta.list(`${workshop}/members`)).find(({ handle }) => handle === "bao");
	demo.invite = await (await openShop()).invite("new@example.com");
});

async function expectShown(content) {
	await screen.findAllByText(content);
	expect(looseText()).toEqual([]);
}

function testScreens(cases) {
	for (const [name, content, parameter, query] of cases) {
		test(`${name} shows ${content}`, async () => {
			openApp(ROUTES[name][0].replace(/:\w+/, parameter) + (query?.() ?? ""));
			await expectShown(content);
		});
	}
}

test("every route is opened here", () => {
	const opened = new Set([...SIGNED_OUT, ...SIGNED_IN].map(([name]) => name));
	expect([...opened].sort()).toEqual(Object.keys(ROUTES).sort());
});

describe("signed out", () => {
	beforeAll(chooseServer);

	testScreens(SIGNED_OUT);
});

describe("as the owner", () => {
	beforeAll(() => signInAs(DEMO_OWNER));
	afterAll(signOut);

	testScreens(SIGNED_IN);
});

describe("on a tablet, which has the top bar and all columns", () => {
	beforeAll(() => {
		Dimensions.set({ window: { ...Dimensions.get("window"), width: 1_024, height: 768 } });
		return signInAs(DEMO_OWNER);
	});

	testScreens(SIGNED_IN.filter(([name]) => ["Boards", "Board"].includes(name)));
});

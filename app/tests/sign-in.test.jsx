import { screen, waitFor } from "@testing-library/react-native";
import { addWorker, enrol, PIN } from "../../server/tests/support/stations.js";
import { createVault } from "../services/device/session-vault";
import { signOut } from "../stores/lifecycle";
import { openApp, press, signInAs, type } from "./support/app";
import { phone } from "./support/phone";
import { DEMO_OWNER, openShop, server } from "./support/server";

afterEach(async () => {
	if (phone.keychain.size) await signOut();
});

async function submit(address, password = DEMO_OWNER.password) {
	await type("Server address", address);
	await type("Email", DEMO_OWNER.email);
	await type("Password", password);
	await press("Sign in");
}

const storedText = async () =>
	JSON.stringify(await phone.storage.multiGet(await phone.storage.getAllKeys()));

test("an address that is none is refused beside its field", async () => {
	openApp();
	await submit("our server");
	await waitFor(() => expect(screen.getByText(/Enter your server's address/)).toBeOnTheScreen());
	expect(screen.getByLabelText("Email")).toHaveDisplayValue(DEMO_OWNER.email);
});

test("a server that cannot be reached, and a wrong password, are each said", async () => {
	openApp();
	phone.wifi = "off";
	await submit(server.url);
	await screen.findByText(/This needs a connection/);

	phone.wifi = "on";
	await submit(server.url, "not the password");
	await screen.findByText("The email or password is wrong");
	expect(phone.keychain.size).toBe(0);
});

test("an address typed without its scheme signs in, and only the keychain gets the token", async () => {
	openApp();
	await submit(server.url.replace("http://", ""));
	await screen.findByText("Fabrication");

	const { token } = JSON.parse(phone.keychain.get("session"));
	await waitFor(async () => expect(await storedText()).toContain("Fabrication"));
	expect(await storedText()).not.toContain(token);
	expect(JSON.parse(await phone.storage.getItem("preferences")).serverUrl).toBe(server.url);
});

test("signing out leaves nothing of the account, and keeps the address", async () => {
	await signInAs(DEMO_OWNER);
	openApp("settings");
	await waitFor(async () => expect(await storedText()).toContain("Keller"));
	await press("Sign out");

	expect(await screen.findByLabelText("Server address")).toHaveDisplayValue(server.url);
	await waitFor(async () => expect(await storedText()).not.toContain("Keller"));
	await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test("a session that the keychain kept through a reinstall is not used", async () => {
	await signInAs(DEMO_OWNER);
	expect(await createVault("session").read()).toHaveProperty("token");
	await phone.storage.clear();
	expect(await createVault("session").read()).toBeNull();
});

test("a pasted link makes the app a station, on which a worker signs in by PIN and leaves", async () => {
	const shop = await openShop();
	await addWorker(shop, "Tam", [shop.cut]);
	await shop.addCard({ title: "Hinge plates" });

	openApp();
	await press("Set up a station");
	await type("Station link", (await enrol(server, shop)).url);
	await press("Open");
	await press("Use this device as a station");

	await press(/Tam/);
	for (const digit of PIN) await press(digit);
	await press("Sign in");
	await screen.findByText(/Hinge plates/);

	await press("Tam · Switch");
	await screen.findByText("Who are you?");
	await waitFor(() => expect([...phone.keychain.keys()]).toEqual(["station"]));
	expect(await storedText()).not.toContain("Hinge");
});

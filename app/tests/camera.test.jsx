import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { openApp, press, signInAs } from "./support/app";
import { phone } from "./support/phone";
import { credentialsOf, openShop } from "./support/server";

let card;
beforeAll(async () => {
	const shop = await openShop();
	card = await shop.addCard({ title: "Garden gate" });
	await signInAs(credentialsOf(shop.owner));
});
beforeEach(() => void (phone.camera = { permission: "granted" }));

const scan = async (data) =>
	fireEvent(await screen.findByTestId("camera"), "barcodeScanned", { data });

test("the camera is asked for on a press, and then shows", async () => {
	phone.camera = { permission: "undetermined", answer: "granted" };
	openApp("scan");
	await press("Allow the camera");
	await waitFor(() => expect(screen.getByTestId("camera")).toBeOnTheScreen());
});

test("a denied camera leads to the system's settings, and works on coming back", async () => {
	phone.camera = { permission: "undetermined", answer: "denied" };
	openApp("scan");
	await press("Allow the camera");
	await press("Open settings");
	expect(Linking.openSettings).toHaveBeenCalledTimes(1);

	phone.camera.permission = "granted";
	act(() => phone.setAppState("active"));
	await waitFor(() => expect(screen.getByTestId("camera")).toBeOnTheScreen());
});

test("a scanned label opens its order, and the camera is let go", async () => {
	openApp("scan");
	await scan(`https://old-address.example/app/q/${card.qr_token}`);
	await screen.findByText("#1 Garden gate");
	expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
});

test("any other code is not recognised", async () => {
	openApp("scan");
	await scan("4006381333931");
	await waitFor(() => expect(screen.getByText("Code not recognised")).toBeOnTheScreen());
});

test("a permission that was given for one time only is asked for again", async () => {
	phone.camera = { permission: "denied", canAskAgain: true, answer: "granted" };
	openApp("scan");
	await press("Allow the camera");
	await waitFor(() => expect(screen.getByTestId("camera")).toBeOnTheScreen());
});

import { configure, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "../../App";
import { signIn, signOut, startApp } from "../../stores/lifecycle";
import { setPreferences } from "../../stores/usePreferences";
import { phone } from "./phone";
import { server } from "./server";

// A first run compiles each screen as it opens.
configure({ asyncUtilTimeout: 60_000 });

beforeAll(startApp);
afterEach(() => void (phone.wifi = "on"));
afterAll(signOut);

export const chooseServer = () => setPreferences({ serverUrl: server.url });

export async function signInAs(credentials) {
	await chooseServer();
	await signIn(credentials);
}

/** Opens the whole app as a link to `path` does. */
export function openApp(path) {
	Linking.getInitialURL.mockResolvedValue(path ? `workshoptracker://app/${path}` : null);
	render(<App />);
}

export const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

export const type = async (label, text) =>
	fireEvent.changeText(await screen.findByLabelText(label), text);

/** Text outside a Text component, which a browser shows and a phone throws on. */
export function looseText(node = screen.toJSON()) {
	if (typeof node === "string") return [node];
	if (!node || node.type === "Text") return [];
	return (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) => looseText(child));
}

import { create } from "zustand";
import { LANGUAGES, loadLanguage } from "../locales/i18n";
import { environment } from "../services/device/environment";
import { apiSettings } from "../services/http";
import { devicePreferences } from "../services/storage";

const deviceLanguage = environment.locale.split("-")[0];

/** What belongs to this device and not to an account. */
export const usePreferences = create(() => ({
	theme: "system",
	textSize: "normal",
	language: deviceLanguage in LANGUAGES ? deviceLanguage : "en",
	serverUrl: environment.defaultServerUrl,
	workshopId: null,
	pushToken: null,
}));

/** Redraws a component in a new language. For what is drawn by the hundred, useTranslation is dear. */
export const useLanguage = () => usePreferences((preferences) => preferences.language);

let chosen = {};

export async function restorePreferences() {
	chosen = (await devicePreferences.read()) ?? {};
	usePreferences.setState(chosen);
	apiSettings.serverUrl = usePreferences.getState().serverUrl;
	// A language that cannot be fetched leaves the app in English, which is better than no app.
	await loadLanguage(usePreferences.getState().language).catch(() => {});
}

export async function setPreferences(change) {
	if (change.language) await loadLanguage(change.language);
	usePreferences.setState(change);
	apiSettings.serverUrl = usePreferences.getState().serverUrl;
	chosen = { ...chosen, ...change };
	await devicePreferences.write(chosen);
}

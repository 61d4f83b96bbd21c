import { createInstance } from "i18next";
import moment from "moment";
import { initReactI18next } from "react-i18next";
import english from "./en.json";

export const LANGUAGES = { en: "English", vi: "Tiếng Việt" };

const LOADERS = { vi: () => import("./vi") };

// The English text is its own key. en.json holds only the singular forms.
const i18n = createInstance();
i18n.use(initReactI18next).init({
	lng: "en",
	fallbackLng: false,
	resources: { en: { translation: english } },
	keySeparator: false,
	nsSeparator: false,
	initAsync: false,
	interpolation: { escapeValue: false },
});

const plainTexts = new Map();
i18n.on("languageChanged", () => plainTexts.clear());

/** A board says the same few things on every card, so a text with no values is looked up once. */
export function t(key, values) {
	if (values) return i18n.t(key, values);

	if (!plainTexts.has(key)) plainTexts.set(key, i18n.t(key));
	return plainTexts.get(key);
}

export async function loadLanguage(language) {
	if (!i18n.hasResourceBundle(language, "translation")) {
		i18n.addResourceBundle(language, "translation", (await LOADERS[language]()).default);
	}
	moment.locale(language);
	await i18n.changeLanguage(language);
}

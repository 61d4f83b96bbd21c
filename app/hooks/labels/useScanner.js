import { useNavigation } from "@react-navigation/native";
import { scanFromURLAsync } from "expo-camera";
import { useRef, useState } from "react";
import { inviteToken, labelToken } from "../../../rules/links.js";
import { t } from "../../locales/i18n";
import { environment } from "../../services/device/environment";
import { compressPhoto } from "../../services/device/photos";
import { findByCode, findByName } from "../../stores/labels";
import { useAction } from "../common/useAction";
import { useForm } from "../forms/useForm";
import { useWorkshop } from "../workshop/useWorkshop";
import { snap } from "./useCamera";

// The camera reports a code many times a second for as long as it is in view.
const SAME_CODE_PAUSE = 3_000;

/** Opens what the live camera sees, or what is on a photo of a label. */
export function useScanner() {
	const navigation = useNavigation();
	const last = useRef({});
	const [problem, setProblem] = useState(null);

	const [open, isBusy] = useAction(async (readCode) => {
		await openCode(navigation, await readCode());
		setProblem(null);
	}, setProblem);

	function onScanned({ data }) {
		if (data === last.current.data && Date.now() - last.current.at < SAME_CODE_PAUSE) return;

		last.current = { data, at: Date.now() };
		open(() => data);
	}

	const photograph = () => snap((photo) => open(() => codeOnPhoto(photo)));
	return { onScanned, photograph, isBusy, problem };
}

/** Opens a typed address, number or job number. Where several orders have it, they are `choices`. */
export function useLookup() {
	const navigation = useNavigation();
	const workshop = useWorkshop();
	const [choices, setChoices] = useState(null);
	const open = (id) => navigation.navigate("Card", { id });

	async function find(text) {
		if (/^https?:/i.test(text)) return openCode(navigation, text);

		const cards = await findByName(workshop.id, text);
		return cards.length === 1 ? open(cards[0].id) : setChoices(cards);
	}

	const form = useForm({
		initialValues: { name: "" },
		read: ({ name }) =>
			name.trim() ? { value: name.trim() } : { problems: [{ field: "name", reason: "required" }] },
		onSubmit: (text, { resetForm }) => find(text).then(() => resetForm()),
	});
	return { form, choices, open, closeChoices: () => setChoices(null) };
}

async function openCode(navigation, text) {
	const [token, invite] = [labelToken(text), inviteToken(text)];
	if (invite) return navigation.navigate("Invite", { token: invite });
	if (!token) throw Object.assign(new Error("Not a label"), { reason: "unknown_code" });

	const id = await findByCode(token);
	environment.confirmByTouch();
	return navigation.navigate("Card", { id });
}

async function codeOnPhoto(photo) {
	const { uri } = await compressPhoto(photo);
	const texts = (await scanFromURLAsync(uri, ["qr"])).map(({ data }) => data);
	if (texts.length === 0)
		throw new Error(t("No code was found on the photo. Try again from closer"));
	if (texts.length > 1) throw new Error(t("The photo has several codes. Try again from closer"));

	return texts[0];
}

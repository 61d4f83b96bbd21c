import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { serverOrigin } from "../../../rules/links.js";
import { stationToken } from "../../../rules/stations.js";
import { environment } from "../../services/device/environment";
import { setStationToken } from "../../stores/this-station";
import { setPreferences } from "../../stores/usePreferences";
import { ownId } from "../../stores/useSession";
import { useSignOut } from "../account/useSignOut";
import { useAction } from "../common/useAction";
import { useForm } from "../forms/useForm";

/** The phone app, or the browser app on a home screen. Neither shares the browser's storage. */
export const isInstalledApp = !environment.hasMouse && !environment.canBeInstalled;

/** Gives `[enrol, isBusy]`. Whoever is signed in is signed out, so that no worker finds their account. */
export function useEnrolment(token) {
	const navigation = useNavigation();
	const [signOut] = useSignOut();

	return useAction(async () => {
		if (ownId()) await signOut();
		else navigation.popToTop();

		if (!ownId()) await setStationToken(token);
	});
}

export function useStationLinkForm(onToken) {
	const { t } = useTranslation();

	return useForm({
		initialValues: { link: "" },
		read: ({ link }) =>
			stationToken(link) && serverOrigin(link)
				? { value: { link } }
				: { problems: [{ field: "link", message: t("Paste the whole link that you were sent") }] },
		async onSubmit({ link }) {
			if (environment.canChooseServer) await setPreferences({ serverUrl: serverOrigin(link) });
			onToken(stationToken(link));
		},
	});
}

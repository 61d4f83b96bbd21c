import { check } from "../../../rules/inputs/basics.js";
import { serverOrigin } from "../../../rules/links.js";
import { t } from "../../locales/i18n";
import { environment } from "../../services/device/environment";
import { setPreferences, usePreferences } from "../../stores/usePreferences";
import { useForm } from "../forms/useForm";

/** A sign-in or sign-up form. In the phone app it also has the server's address, as `server`. */
export function useAccountForm({ initialValues, schema, onSubmit }) {
	const serverUrl = usePreferences((preferences) => preferences.serverUrl);
	const { canChooseServer } = environment;
	const form = useForm({
		initialValues: { ...initialValues, server: serverUrl },
		read(values) {
			const { value, problems = [] } = check(schema, values);
			if (canChooseServer && !serverOrigin(values.server)) {
				problems.push({
					field: "server",
					message: t("Enter your server's address, such as 192.168.1.20:3000"),
				});
			}
			return problems.length ? { problems } : { value };
		},
		async onSubmit(input, { values }) {
			if (canChooseServer) await setPreferences({ serverUrl: serverOrigin(values.server) });
			await onSubmit(input);
		},
	});
	return { ...form, canChooseServer };
}

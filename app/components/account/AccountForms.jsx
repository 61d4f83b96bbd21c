import { useState } from "react";
import { useTranslation } from "react-i18next";
import { codeInput, signInInput, signUpInput } from "../../../rules/inputs/accounts.js";
import { LIMITS } from "../../../rules/limits.js";
import { useAccountForm } from "../../hooks/account/useAccountForm";
import { useForm } from "../../hooks/forms/useForm";
import { answerChallenge, signIn, signUp } from "../../stores/lifecycle";
import Button from "../ui/Button";
import Field, { EMAIL, PasswordField, VERBATIM } from "../ui/Field";
import FormFooter from "../ui/FormFooter";

export function SignInForm({ email = "" }) {
	const { t } = useTranslation();
	const [challenge, setChallenge] = useState(null);
	const form = useAccountForm({
		initialValues: { email, password: "" },
		schema: signInInput,
		onSubmit: async (input) => setChallenge((await signIn(input)).challenge),
	});
	if (challenge) return <CodeForm challenge={challenge} onBack={() => setChallenge(null)} />;
	return (
		<>
			<ServerField form={form} />
			<Field label={t("Email")} {...EMAIL} onSubmit={form.submit} {...form.field("email")} />
			<PasswordField label={t("Password")} onSubmit={form.submit} {...form.field("password")} />
			<FormFooter isFullWidth form={form} label={t("Sign in")} />
		</>
	);
}

export function SignUpForm({ email = "" }) {
	const { t } = useTranslation();
	const form = useAccountForm({
		initialValues: { display_name: "", email, password: "" },
		schema: signUpInput,
		onSubmit: signUp,
	});
	return (
		<>
			<ServerField form={form} />
			<Field
				label={t("Your name")}
				autoComplete="name"
				autoCapitalize="words"
				onSubmit={form.submit}
				{...form.field("display_name")}
			/>
			<NewAccountFields form={form} />
			<FormFooter isFullWidth form={form} label={t("Sign up")} />
		</>
	);
}

export function NewAccountFields({ form }) {
	const { t } = useTranslation();

	return (
		<>
			<Field label={t("Email")} {...EMAIL} onSubmit={form.submit} {...form.field("email")} />
			<PasswordField
				isNew
				label={t("Password")}
				hint={t("At least {{minimum}} characters", { minimum: LIMITS.passwordMin })}
				onSubmit={form.submit}
				{...form.field("password")}
			/>
		</>
	);
}

function ServerField({ form }) {
	const { t } = useTranslation();
	return (
		form.canChooseServer && (
			<Field label={t("Server address")} inputMode="url" {...VERBATIM} {...form.field("server")} />
		)
	);
}

function CodeForm({ challenge, onBack }) {
	const { t } = useTranslation();
	const form = useForm({
		initialValues: { code: "" },
		schema: codeInput,
		onSubmit: (input) => answerChallenge({ ...input, challenge }),
	});
	return (
		<>
			<Field
				autoFocus
				label={t("Code")}
				hint={t("Six digits from your authenticator app, or a recovery code")}
				autoComplete="one-time-code"
				{...VERBATIM}
				onSubmit={form.submit}
				{...form.field("code")}
			/>
			<FormFooter isFullWidth form={form} label={t("Verify")} />
			<Button kind="quiet" label={t("Back")} onPress={onBack} />
		</>
	);
}

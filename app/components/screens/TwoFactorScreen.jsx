import { useState } from "react";
import { useTranslation } from "react-i18next";
import { codeInput, passwordInput } from "../../../rules/inputs/accounts.js";
import { useAction } from "../../hooks/common/useAction";
import { useForm } from "../../hooks/forms/useForm";
import { useLeaveGuard } from "../../hooks/forms/useLeaveGuard";
import { useAccount } from "../../hooks/workshop/useWorkshop";
import {
	confirmTwoFactor,
	disableTwoFactor,
	offerTwoFactor,
	renewRecoveryCodes,
} from "../../stores/security";
import SettingRow from "../settings/SettingRow";
import Screen, { Page } from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Field, { PasswordField } from "../ui/Field";
import FormFooter from "../ui/FormFooter";
import FormSheet from "../ui/FormSheet";
import { Panel } from "../ui/Layout";
import QrCode from "../ui/QrCode";
import ShareButtons from "../ui/ShareButtons";
import Text from "../ui/Text";

export default function TwoFactorScreen({ navigation }) {
	const { t } = useTranslation();
	const isOn = useAccount((me) => me.user.totp_enabled);
	const [reply, setReply] = useState({});
	const [begin, isBusy] = useAction(async () => setReply(await offerTwoFactor()));

	let content = (
		<EmptyState
			icon="shield-checkmark-outline"
			title={t("Two-factor sign-in is off")}
			text={t("With it on, signing in also takes a code from an authenticator app.")}
			action={{ label: t("Set it up"), isBusy, onPress: begin }}
		/>
	);
	if (reply.recovery_codes)
		content = <RecoveryCodes codes={reply.recovery_codes} onDone={navigation.goBack} />;
	else if (reply.secret) content = <SetUp offer={reply} onConfirmed={setReply} />;
	else if (isOn) content = <WhileOn onNewCodes={setReply} />;

	return (
		<Screen title={t("Two-factor sign-in")}>
			<Page>{content}</Page>
		</Screen>
	);
}

function SetUp({ offer, onConfirmed }) {
	const { t } = useTranslation();
	const form = useForm({
		initialValues: { code: "" },
		schema: codeInput,
		onSubmit: (input) => confirmTwoFactor(input).then(onConfirmed),
	});
	return (
		<Panel>
			<Text>{t("Scan this with an authenticator app, or enter the key there.")}</Text>
			<QrCode value={offer.uri} label={t("QR code for an authenticator app")} />
			<Text selectable centred bold testID="totp-secret">
				{offer.secret.match(/.{1,4}/g).join(" ")}
			</Text>
			<Field
				label={t("Verification code")}
				inputMode="numeric"
				autoComplete="one-time-code"
				onSubmit={form.submit}
				{...form.field("code")}
			/>
			<FormFooter form={form} label={t("Turn on")} />
		</Panel>
	);
}

function RecoveryCodes({ codes, onDone }) {
	const { t } = useTranslation();
	const leave = useLeaveGuard(true, {
		title: t("Leave without your recovery codes?"),
		text: t("They are not shown again."),
		yes: t("Leave"),
		no: t("Stay"),
	});

	return (
		<Panel title={t("Keep these recovery codes")}>
			<Text>{t("Each signs you in once if you lose your phone. They are not shown again.")}</Text>
			<Text selectable centred bold size="lead" testID="recovery-codes">
				{codes.join("\n")}
			</Text>
			<ShareButtons text={codes.join("\n")} copyLabel={t("Copy codes")} />
			<Button kind="main" label={t("I have kept them")} onPress={() => leave(onDone)} />
		</Panel>
	);
}

function WhileOn({ onNewCodes }) {
	const { t } = useTranslation();
	const renew = (input) => renewRecoveryCodes(input).then(onNewCodes);

	return (
		<Panel title={t("Two-factor sign-in is on")}>
			<SettingRow title={t("Make new recovery codes")} detail={t("The old ones stop working")}>
				{(close) => (
					<PasswordQuestion
						action={t("Make new recovery codes")}
						onSubmit={renew}
						onClose={close}
					/>
				)}
			</SettingRow>
			<SettingRow title={t("Turn off")}>
				{(close) => (
					<PasswordQuestion action={t("Turn off")} onSubmit={disableTwoFactor} onClose={close} />
				)}
			</SettingRow>
		</Panel>
	);
}

function PasswordQuestion({ action, onSubmit, onClose }) {
	const { t } = useTranslation();
	const form = useForm({ initialValues: { password: "" }, schema: passwordInput, onSubmit });

	return (
		<FormSheet form={form} title={action} action={action} onClose={onClose}>
			<PasswordField
				autoFocus
				label={t("Current password")}
				onSubmit={form.submit}
				{...form.field("password")}
			/>
		</FormSheet>
	);
}

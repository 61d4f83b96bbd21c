import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/common/useAction";
import { useEntry } from "../../hooks/common/useEntry";
import { useSignOut } from "../../hooks/account/useSignOut";
import { useAccount, useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeProblem, describeRole } from "../../locales/format";
import { awaitLink } from "../../navigation/awaited";
import { toTab } from "../../navigation/targets";
import { acceptInvite, invitePreviews } from "../../stores/team";
import { SignInForm, SignUpForm } from "../account/AccountForms";
import LanguageChoice from "../account/LanguageChoice";
import Welcome from "../account/Welcome";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Loaded from "../ui/Loaded";

export default function InviteScreen({ navigation, route }) {
	const { t } = useTranslation();
	const entry = useEntry(invitePreviews, route.params.token);
	const email = useAccount((me) => me.user.email);
	const invite = entry.data;
	// A newly installed phone app reaches no server until this form has its address.
	const isIdentifying = !email && Boolean(invite || entry.error?.isTemporary);
	return (
		<Welcome
			title={invite ? t("Join {{name}}", { name: invite.workshop_name }) : t("Invite")}
			text={invite && `${invite.email} · ${describeRole(invite.role)}`}
		>
			{isIdentifying ? (
				<Identify email={invite?.email} />
			) : (
				<Loaded entry={entry}>
					{() => <Accept route={route} invite={invite} email={email} navigation={navigation} />}
				</Loaded>
			)}
			<Button kind="quiet" label={t("Not now")} onPress={navigation.goBack} />
			<LanguageChoice />
		</Welcome>
	);
}

function Identify({ email }) {
	const { t } = useTranslation();
	const [hasAccount, setHasAccount] = useState(false);
	return (
		<>
			{hasAccount ? <SignInForm email={email} /> : <SignUpForm email={email} />}
			<Button
				label={hasAccount ? t("Create an account") : t("I already have an account")}
				onPress={() => setHasAccount(!hasAccount)}
			/>
		</>
	);
}

function Accept({ route, navigation, invite, email }) {
	const { t } = useTranslation();
	// A first workshop opens by itself, with a navigator of its own.
	const hadWorkshop = Boolean(useWorkshop());
	const [problem, setProblem] = useState(null);
	const [signOut] = useSignOut();
	const [accept, isBusy] = useAction(async () => {
		await acceptInvite(route.params.token);
		if (hadWorkshop) navigation.navigate(...toTab("BoardsTab"));
	}, setProblem);

	function changeAccount() {
		awaitLink({ name: route.name, params: route.params });
		signOut();
	}

	if (email !== invite.email) {
		return (
			<>
				<Banner
					look="error"
					text={describeProblem({ reason: "invite_wrong_address", email: invite.email })}
				/>
				<Button label={t("Sign out")} onPress={changeAccount} />
			</>
		);
	}
	return (
		<>
			<Banner look="error" text={problem && describeProblem(problem)} />
			<Button kind="main" label={t("Join the workshop")} isBusy={isBusy} onPress={accept} />
		</>
	);
}

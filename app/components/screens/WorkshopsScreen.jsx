import { useState } from "react";
import { useTranslation } from "react-i18next";
import { workshopInput } from "../../../rules/inputs/workshops.js";
import { inviteToken } from "../../../rules/links.js";
import { useForm } from "../../hooks/forms/useForm";
import { useAccount, useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeProblem, describeRole } from "../../locales/format";
import { toTab } from "../../navigation/targets";
import { selectWorkshop } from "../../stores/account";
import { createWorkshop } from "../../stores/team";
import RemovalNotices from "../account/RemovalNotices";
import ZoneSelect from "../account/ZoneSelect";
import Screen, { Page } from "../shell/Screen";
import Banner from "../ui/Banner";
import Button, { IconButton } from "../ui/Button";
import Field, { VERBATIM } from "../ui/Field";
import FormFooter from "../ui/FormFooter";
import { Panel, Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";

export default function WorkshopsScreen({ navigation }) {
	const { t } = useTranslation();
	const current = useWorkshop();
	const { user, workshops } = useAccount((me) => me);

	// A first workshop opens by itself, with a navigator of its own.
	const showBoards = () => current && navigation.navigate(...toTab("BoardsTab"));
	const settings = !current && (
		<IconButton
			icon="settings-outline"
			label={t("Settings")}
			onPress={() => navigation.navigate("Settings")}
		/>
	);

	return (
		<Screen
			isHome={!current}
			overTabs={false}
			title={t("Workshops")}
			subtitle={user.email}
			actions={settings}
		>
			<Page>
				<RemovalNotices />
				{current ? (
					<Stack gap="sm">
						{workshops.map(({ id, name, people }) => (
							<ListRow
								isCard
								key={id}
								icon={id === current.id ? "checkmark-circle" : "construct-outline"}
								iconTone="brand"
								title={name}
								detail={describeRole(people.find((person) => person.user_id === user.id).role)}
								onPress={() => selectWorkshop(id).then(showBoards)}
							/>
						))}
					</Stack>
				) : null}
				<Creation isOpenAtFirst={!current} onCreated={showBoards} />
				<PastedInvite onToken={(token) => navigation.navigate("Invite", { token })} />
			</Page>
		</Screen>
	);
}

function Creation({ isOpenAtFirst, onCreated }) {
	const { t } = useTranslation();
	const isRefused = useAccount((me) => me.takes_new_workshops === false);
	const [isOpen, setIsOpen] = useState(isOpenAtFirst);

	if (!isOpen)
		return <Button icon="add" label={t("New workshop")} onPress={() => setIsOpen(true)} />;
	if (isRefused) return <Banner text={describeProblem({ reason: "no_new_workshops" })} />;
	return <NewWorkshop onCreated={onCreated} />;
}

function NewWorkshop({ onCreated }) {
	const { t } = useTranslation();
	const [initialValues] = useState(() => ({
		name: "",
		time_zone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
	}));
	const form = useForm({
		initialValues,
		schema: workshopInput,
		onSubmit: (input, { id }) => createWorkshop({ ...input, id }).then(onCreated),
	});
	return (
		<Panel title={t("New workshop")}>
			<Text tone="muted">{t("It starts with a free trial, and needs no payment card.")}</Text>
			<Field
				label={t("Workshop name")}
				autoCapitalize="words"
				onSubmit={form.submit}
				{...form.field("name")}
			/>
			<ZoneSelect {...form.field("time_zone")} />
			<FormFooter form={form} label={t("Create workshop")} />
		</Panel>
	);
}

function PastedInvite({ onToken }) {
	const { t } = useTranslation();
	const form = useForm({
		initialValues: { link: "" },
		read: ({ link }) =>
			inviteToken(link)
				? { value: inviteToken(link) }
				: { problems: [{ field: "link", message: t("Paste the whole link that you were sent") }] },
		onSubmit: onToken,
	});
	return (
		<Panel title={t("Were you invited?")}>
			<Field
				label={t("Invite link")}
				inputMode="url"
				{...VERBATIM}
				onSubmit={form.submit}
				{...form.field("link")}
			/>
			<Button label={t("Open the invite")} onPress={form.submit} />
		</Panel>
	);
}

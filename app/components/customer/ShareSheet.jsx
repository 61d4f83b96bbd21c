import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useContentsForm } from "../../hooks/customer/useCustomerForms";
import { useSending } from "../../hooks/customer/useLinkActions";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import { Row } from "../ui/Layout";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import FileChoice from "./FileChoice";
import PagePreview from "./PagePreview";

/** Shows what the customer will see, with the ways to send it. */
export default function ShareSheet({ card, customer, onClose }) {
	const { t } = useTranslation();
	const [isChanging, setIsChanging] = useState(false);

	if (!customer.link) {
		return (
			<Sheet title={t("Share with customer")} onClose={onClose}>
				<Text>{t("This order's link has been revoked")}</Text>
			</Sheet>
		);
	}

	return isChanging ? (
		<Contents card={card} link={customer.link} onClose={() => setIsChanging(false)} />
	) : (
		<Sending
			card={card}
			customer={customer}
			onChange={() => setIsChanging(true)}
			onClose={onClose}
		/>
	);
}

function Sending({ card, customer, onChange, onClose }) {
	const { t } = useTranslation();
	const { isCopied, copy, share, sendText, sendEmail, openPage } = useSending(card, customer);

	const footer = (
		<>
			<Button
				grow
				kind="main"
				icon={isCopied ? "checkmark" : "copy-outline"}
				label={isCopied ? t("Copied") : t("Copy message")}
				onPress={copy}
			/>
			{sendText ? <Button grow label={t("Text message")} onPress={sendText} /> : null}
			{share ? (
				<Button grow label={t("Share")} onPress={share} />
			) : (
				<Button grow label={t("Email")} onPress={sendEmail} />
			)}
		</>
	);

	return (
		<Sheet title={t("Share with customer")} footer={footer} onClose={onClose}>
			{!customer.link.is_public && (
				<Banner
					look="error"
					text={t(
						"A customer cannot open this link from outside. Ask whoever runs the server to give it a public address (PUBLIC_URL).",
					)}
				/>
			)}
			<Text bold>{t("They will see")}</Text>
			<PagePreview page={customer.page} />
			<Row wrap>
				<Button icon="create-outline" label={t("Title and files")} onPress={onChange} />
				<Button icon="open-outline" label={t("Open the page")} onPress={openPage} />
			</Row>
			<Text bold>{t("The message")}</Text>
			<Text selectable tone="muted">
				{customer.message}
			</Text>
		</Sheet>
	);
}

function Contents({ card, link, onClose }) {
	const { t } = useTranslation();
	const form = useContentsForm(card, link, onClose);

	return (
		<FormSheet form={form} title={t("Title and files")} onClose={onClose}>
			<Field
				label={t("Title for the customer")}
				hint={t("The order's own title is never shown.")}
				onSubmit={form.submit}
				{...form.field("title")}
			/>
			<FileChoice card={card} label={t("Files on the page")} {...form.field("file_ids")} />
		</FormSheet>
	);
}

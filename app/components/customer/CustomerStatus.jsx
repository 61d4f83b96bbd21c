import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCustomer } from "../../hooks/customer/useCustomer";
import { useLinkActions, usePreparedLink } from "../../hooks/customer/useLinkActions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import Button from "../ui/Button";
import { Panel, Row } from "../ui/Layout";
import ShareButtons from "../ui/ShareButtons";
import Text from "../ui/Text";
import AskSheet from "./AskSheet";
import NoteSheet from "./NoteSheet";
import Questions from "./Questions";
import ShareSheet from "./ShareSheet";

const SHEETS = { note: NoteSheet, share: ShareSheet, ask: AskSheet };

export default function CustomerStatus({ card }) {
	const { t } = useTranslation();
	const { isAdmin } = useWorkshop();
	const customer = useCustomer(card);
	const [sheet, setSheet] = useState(null);
	if (!customer) return null;

	const OpenSheet = SHEETS[sheet];
	const editNote = !card.board.archived && (
		<Button
			label={customer.page.note ? t("Edit note") : t("Add note")}
			onPress={() => setSheet("note")}
		/>
	);

	return (
		<Panel title={t("For the customer")} action={editNote}>
			<Text selectable tone="muted">
				{customer.message}
			</Text>
			{isAdmin ? (
				<LinkButtons card={card} hasLink={Boolean(customer.link)} onOpen={setSheet} />
			) : (
				<ShareButtons text={customer.message} copyLabel={t("Copy message")} />
			)}
			<Questions card={card} questions={customer.questions} />
			{OpenSheet ? (
				<OpenSheet
					card={card}
					customer={customer}
					onAsked={() => setSheet("share")}
					onClose={() => setSheet(null)}
				/>
			) : null}
		</Panel>
	);
}

function LinkButtons({ card, hasLink, onOpen }) {
	const { t } = useTranslation();
	const [share, isBusy] = usePreparedLink(card, () => onOpen("share"));
	const { revoke } = useLinkActions(card);

	return (
		<Row wrap>
			<Button
				grow
				icon="share-outline"
				label={t("Share with customer")}
				isBusy={isBusy}
				onPress={share}
			/>
			{card.status === "open" && !card.board.archived && (
				<Button
					grow
					icon="thumbs-up-outline"
					label={t("Ask for approval")}
					onPress={() => onOpen("ask")}
				/>
			)}
			{hasLink && <Button kind="quiet" label={t("Revoke link")} onPress={revoke} />}
		</Row>
	);
}

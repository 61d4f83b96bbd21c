import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCard } from "../../hooks/card/useCardData";
import { useLabel } from "../../hooks/labels/usePrinting";
import AddressWarning from "../labels/AddressWarning";
import PrintSheet from "../labels/PrintSheet";
import Screen, { Page } from "../shell/Screen";
import Button from "../ui/Button";
import { Panel, Row } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import QrCode from "../ui/QrCode";
import ShareButtons from "../ui/ShareButtons";
import Text from "../ui/Text";

export default function LabelScreen({ route }) {
	const { t } = useTranslation();
	const entry = useCard(route.params.id);

	return (
		<Screen title={t("QR label")}>
			<Loaded entry={entry}>{(card) => <Label card={card} />}</Loaded>
		</Screen>
	);
}

function Label({ card }) {
	const { t } = useTranslation();
	const { link, print, share } = useLabel(card);
	const [isChoosing, setIsChoosing] = useState(false);

	const buttons = (
		<Row wrap>
			<Button grow kind="main" icon="print-outline" label={t("Print")} onPress={print} />
			<Button
				grow
				icon="document-text-outline"
				label={t("Job sheet")}
				onPress={() => setIsChoosing(true)}
			/>
		</Row>
	);
	return (
		<Page footer={buttons}>
			<AddressWarning />
			<Panel>
				<QrCode value={link} label={t("QR code of order #{{number}}", { number: card.number })} />
				<Text centred bold size="display">
					#{card.number}
				</Text>
				<Text centred bold size="lead">
					{card.title}
				</Text>
			</Panel>
			{share ? (
				<Button icon="share-outline" label={t("Share")} onPress={share} />
			) : (
				<ShareButtons text={link} copyLabel={t("Copy link")} />
			)}
			{isChoosing && (
				<PrintSheet cards={[card]} format="sheets" onClose={() => setIsChoosing(false)} />
			)}
		</Page>
	);
}

import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useAction } from "../../hooks/common/useAction";
import { useAttach, useUploads } from "../../hooks/files/useFileActions";
import { FileRow, UploadRow } from "../files/FileRows";
import Banner from "../ui/Banner";
import Button, { IconButton } from "../ui/Button";
import Labelled from "../ui/Labelled";
import { Panel, Row } from "../ui/Layout";
import Text from "../ui/Text";

// The screen's heading has room for a title and a customer this long.
const FITS_HEADING = 24;

export default function Details({ card, files }) {
	const { t } = useTranslation();
	const [call] = useAction(() =>
		Linking.openURL(`tel:${card.customer_phone.replace(/[^\d+]/g, "")}`),
	);

	const fileFields = card.board.fields.filter(({ type }) => type === "file");
	const isCut = Math.max(card.title.length, card.customer.length) > FITS_HEADING;
	if (!isCut && !card.reference && !card.customer_phone && fileFields.length === 0) return null;

	return (
		<Panel title={t("Details")}>
			<Value label={t("Title")} text={card.title} />
			<Value label={t("Job number")} text={card.reference} />
			<Value label={t("Customer")} text={card.customer} />
			{card.customer_phone ? (
				<Row>
					<Value grow label={t("Customer phone")} text={card.customer_phone} />
					<IconButton
						icon="call-outline"
						tone="brand"
						label={t("Call the customer")}
						onPress={call}
					/>
				</Row>
			) : null}
			{fileFields.map((field) => (
				<FileField
					key={field.id}
					card={card}
					field={field}
					file={files?.find(({ id }) => id === card.values[field.id])}
				/>
			))}
		</Panel>
	);
}

const Value = ({ text, ...props }) =>
	text ? (
		<Labelled {...props}>
			<Text selectable>{text}</Text>
		</Labelled>
	) : null;

function FileField({ card, field, file }) {
	const { t } = useTranslation();
	const { pickAndAttach, isBusy } = useAttach(card);
	const uploads = useUploads(card).filter(({ input }) => input.field_id === field.id);
	const label = file ? t("Replace the file") : t("Add a file");
	return (
		<Labelled label={field.label}>
			{file ? <FileRow file={file} /> : null}
			{uploads.map((item) => (
				<UploadRow key={item.id} item={item} />
			))}
			{!card.board.archived && (
				<Button
					icon="attach"
					label={label}
					name={`${field.label}: ${label}`}
					isBusy={isBusy}
					onPress={() => pickAndAttach({ field_id: field.id })}
				/>
			)}
		</Labelled>
	);
}

/** A required file is asked for once the card exists, and blocks nothing. */
export function MissingFiles({ card }) {
	const { t } = useTranslation();
	const { pickAndAttach } = useAttach(card);
	const uploads = useUploads(card);
	return card.board.fields
		.filter(
			({ id, type, required }) =>
				type === "file" &&
				required &&
				!card.values[id] &&
				!uploads.some(({ input }) => input.field_id === id),
		)
		.map(({ id, label }) => (
			<Banner
				key={id}
				icon="attach"
				text={t("This order still needs its {{label}}", { label })}
				action={{ label: t("Pick a file"), onPress: () => pickAndAttach({ field_id: id }) }}
			/>
		));
}

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { drawingsOf } from "../../../rules/files.js";
import { SPACE } from "../../constants/Theme";
import { formatFieldValue } from "../../locales/format";
import Drawings from "../files/Drawings";
import Labelled from "../ui/Labelled";
import { Row, Stack } from "../ui/Layout";
import Text from "../ui/Text";

// The Files tab has the rest.
const MOST_DRAWINGS = 4;

/** The description, the fields and the drawings: what a worker opens an order for. */
export default function WhatToMake({ card, files = [] }) {
	const { t } = useTranslation();
	const fields = card.board.fields.filter(({ id, type }) => type !== "file" && id in card.values);
	const drawings = drawingsOf(card, files).slice(0, MOST_DRAWINGS);
	if (!card.description && fields.length === 0 && drawings.length === 0) return null;

	return (
		<Stack role="group" aria-label={t("What to make")}>
			{card.description ? <Text selectable>{card.description}</Text> : null}
			{fields.length > 0 && (
				<Row wrap style={styles.fields}>
					{fields.map((field) => (
						<Stack key={field.id} style={styles.field}>
							<Labelled label={field.label}>
								<Text selectable bold>
									{formatFieldValue(field, card.values[field.id])}
								</Text>
							</Labelled>
						</Stack>
					))}
				</Row>
			)}
			<Drawings files={drawings} />
		</Stack>
	);
}

const styles = StyleSheet.create({
	fields: { alignItems: "flex-start", columnGap: SPACE.xl },
	field: { maxWidth: "100%" },
});

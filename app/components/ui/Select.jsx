import { useState } from "react";
import { useTranslation } from "react-i18next";
import { fold } from "../../../rules/text.js";
import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import Icon from "./Icon";
import Labelled from "./Labelled";
import ListRow from "./ListRow";
import SearchBox from "./SearchBox";
import Sheet from "./Sheet";
import Text from "./Text";
import Touchable from "./Touchable";

const MOST_LISTED = 40;

/** Looks like an input, and opens a picker. */
export function PickerButton({
	label,
	hideLabel,
	icon = "chevron-down",
	text,
	placeholder,
	error,
	hint,
	grow,
	onPress,
}) {
	const styles = useStyles();
	return (
		<Labelled label={hideLabel ? null : label} error={error} hint={hint} grow={grow}>
			<Touchable
				label={`${label}: ${text || placeholder}`}
				style={[styles.box, error && styles.wrong]}
				onPress={onPress}
			>
				<Text grow lines={2} tone={text ? "text" : "muted"}>
					{text || placeholder}
				</Text>
				<Icon name={icon} size={18} />
			</Touchable>
		</Labelled>
	);
}

/** `options` are `{ value, label, detail, person, keywords }`. Picking one closes the sheet. */
export function OptionSheet({ title, options, value, onPick, onClose, children }) {
	const { t } = useTranslation();
	const [query, setQuery] = useState("");
	const shown = options
		.filter(({ label, keywords = "" }) => fold(`${label} ${keywords}`).includes(fold(query.trim())))
		.slice(0, MOST_LISTED);
	return (
		<Sheet title={title} onClose={onClose}>
			{children}
			{options.length > MOST_LISTED && (
				<SearchBox autoFocus label={t("Search")} value={query} onChange={setQuery} />
			)}
			{shown.map((option) => (
				<ListRow
					key={String(option.value)}
					title={option.label}
					detail={option.detail}
					person={option.person}
					trailing={option.value === value ? <Icon name="checkmark" tone="brand" /> : null}
					onPress={() => {
						onClose();
						onPick(option.value);
					}}
				/>
			))}
			{shown.length === 0 && <Text tone="muted">{t("Nothing matches")}</Text>}
		</Sheet>
	);
}

export default function Select({ options, value, onChange, ...props }) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	const text = value ? (options.find((option) => option.value === value)?.label ?? value) : "";
	return (
		<>
			<PickerButton
				text={text}
				placeholder={t("Choose")}
				onPress={() => setIsOpen(true)}
				{...props}
			/>
			{isOpen && (
				<OptionSheet
					title={props.label}
					options={options}
					value={value}
					onPick={onChange}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}

const useStyles = themedStyles(({ colors, touch }) => ({
	box: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.xs,
		minHeight: touch.other,
		paddingHorizontal: SPACE.md,
		borderRadius: RADIUS.md,
		borderWidth: 1,
		borderColor: colors.edge,
		backgroundColor: colors.card,
	},
	wrong: { borderColor: colors.late, borderWidth: 2 },
}));

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";
import { LIMITS } from "../../../rules/limits.js";
import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles, useTheme } from "../../hooks/theme/useTheme";
import { IconButton } from "./Button";
import Icon from "./Icon";
import { Row } from "./Layout";

export default function SearchBox({ label, value, onChange, style, ...props }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const styles = useStyles();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<Row style={[styles.box, isFocused && styles.focused, style]}>
			<Icon name="search" />
			<TextInput
				aria-label={label}
				placeholder={label}
				placeholderTextColor={colors.muted}
				value={value}
				onChangeText={onChange}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				maxLength={LIMITS.title}
				autoCorrect={false}
				enterKeyHint="search"
				style={styles.input}
				{...props}
			/>
			{value ? (
				<IconButton icon="close" tone="muted" label={t("Clear")} onPress={() => onChange("")} />
			) : null}
		</Row>
	);
}

const useStyles = themedStyles(({ colors, type, touch }) => ({
	box: {
		paddingLeft: SPACE.md,
		borderRadius: RADIUS.md,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
	input: {
		flex: 1,
		minWidth: 0,
		height: touch.other - 2,
		outlineStyle: "solid",
		outlineWidth: 0,
		fontSize: type.lead,
		color: colors.text,
	},
}));

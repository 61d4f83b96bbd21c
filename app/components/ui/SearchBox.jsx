import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";
import { LIMITS } from "../../../rules/limits.js";
import { RADIUS, SPACE, TOUCH } from "../../constants/Theme";
import { themedStyles, useTheme } from "../../hooks/useTheme";
import { IconButton } from "./Button";
import Icon from "./Icon";
import { Row } from "./Layout";

export default function SearchBox({ label, value, onChange, style, ...props }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const styles = useStyles();
	return (
		<Row style={[styles.box, style]}>
			<Icon name="search" />
			<TextInput
				aria-label={label}
				placeholder={label}
				placeholderTextColor={colors.muted}
				value={value}
				onChangeText={onChange}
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

const useStyles = themedStyles(({ colors, type }) => ({
	box: {
		paddingLeft: SPACE.md,
		borderRadius: RADIUS.xl,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	input: {
		flex: 1,
		minWidth: 0,
		height: TOUCH.other,
		paddingHorizontal: SPACE.xs,
		borderRadius: RADIUS.xl,
		fontSize: type.lead,
		color: colors.text,
	},
}));

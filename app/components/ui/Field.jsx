import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native-paper";
import { RADIUS } from "../../constants/Theme";
import { usePaperTheme } from "../../hooks/theme/usePaperTheme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { IconButton } from "./Button";
import Labelled from "./Labelled";
import { Row } from "./Layout";

export const EMAIL = {
	inputMode: "email",
	autoComplete: "email",
	autoCapitalize: "none",
	autoCorrect: false,
};
export const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

export default function Field({
	label,
	hideLabel,
	hint,
	error,
	onChange,
	onSubmit,
	beside,
	grow,
	...props
}) {
	const styles = useStyles();
	return (
		<Labelled label={hideLabel ? null : label} hint={hint} error={error} grow={grow}>
			<Row gap="xs">
				<TextInput
					theme={usePaperTheme()}
					mode="outlined"
					aria-label={label}
					aria-invalid={Boolean(error)}
					error={Boolean(error)}
					onChangeText={onChange}
					onSubmitEditing={onSubmit}
					style={[styles.input, !props.multiline && styles.oneLine]}
					contentStyle={props.multiline && styles.manyLines}
					outlineStyle={styles.outline}
					{...props}
				/>
				{beside}
			</Row>
		</Labelled>
	);
}

export function PasswordField({ isNew, ...props }) {
	const { t } = useTranslation();
	const [isShown, setIsShown] = useState(false);
	return (
		<Field
			{...VERBATIM}
			secureTextEntry={!isShown}
			autoComplete={isNew ? "new-password" : "current-password"}
			beside={
				<IconButton
					icon={isShown ? "eye-off-outline" : "eye-outline"}
					tone="muted"
					label={isShown ? t("Hide typed text") : t("Show typed text")}
					onPress={() => setIsShown(!isShown)}
				/>
			}
			{...props}
		/>
	);
}

const useStyles = themedStyles(({ colors, type, touch }) => ({
	input: { flex: 1, minWidth: 0, fontSize: type.lead, backgroundColor: colors.card },
	oneLine: { height: touch.other },
	manyLines: { paddingTop: 12, paddingBottom: 12, maxHeight: 160 },
	outline: { borderRadius: RADIUS.md },
}));

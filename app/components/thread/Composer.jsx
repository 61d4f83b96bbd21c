import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useIsWide } from "../../hooks/theme/useTheme";
import { IconButton } from "../ui/Button";
import Field from "../ui/Field";

const MOST_LINES = 4;
// Safari says that a composed letter is finished before it reports the Enter that finished it.
const ENDS_COMPOSITION = 229;

export default function Composer({
	composer,
	label,
	extra,
	inputRef,
	onEnter = composer.send,
	onSelectionChange,
}) {
	const { t } = useTranslation();
	const hasKeyboard = useIsWide() && Platform.OS === "web";

	// At a desk Enter sends, and Shift+Enter breaks the line.
	function sendOnEnter(event) {
		const { key, keyCode, shiftKey, isComposing } = event.nativeEvent;
		if (key !== "Enter" || shiftKey || isComposing || keyCode === ENDS_COMPOSITION) return;

		event.preventDefault();
		onEnter();
	}

	// A phone's input grows by itself, and a browser's by this.
	const lines =
		Platform.OS === "web"
			? Math.min(
					MOST_LINES,
					composer.text.split("\n").length +
						Math.floor(composer.text.length / (hasKeyboard ? 70 : 22)),
				)
			: undefined;
	return (
		<Field
			multiline
			hideLabel
			label={label}
			placeholder={label}
			numberOfLines={lines}
			value={composer.text}
			error={composer.error}
			onChange={composer.change}
			onKeyPress={hasKeyboard ? sendOnEnter : undefined}
			onSelectionChange={onSelectionChange}
			ref={inputRef}
			beside={
				<>
					{extra}
					<IconButton kind="main" icon="send" label={t("Send")} onPress={composer.send} />
				</>
			}
		/>
	);
}

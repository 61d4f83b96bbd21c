import { useTranslation } from "react-i18next";
import { copyText } from "../../services/device/clipboard";
import { shareText } from "../../services/device/sharing";
import { showProblem } from "../../stores/useOverlays";

/** `share` is missing where the device has no share sheet. */
export function useSharing() {
	const { t } = useTranslation();
	return {
		share: shareText && ((text) => shareText(text).catch(showProblem)),
		async copy(text) {
			const isCopied = await copyText(text);
			if (!isCopied)
				showProblem({
					message: t("This could not be copied. Select the text and copy it by hand"),
				});
			return isCopied;
		},
	};
}

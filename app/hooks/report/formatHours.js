import { formatNumber } from "../../locales/format";
import { t } from "../../locales/i18n";

const tenths = (value) => formatNumber(Math.round(value * 10) / 10);

export const formatHours = (hours) => t("{{amount}} h", { amount: tenths(hours) });

/** Elapsed time, in days from one day up. */
export const formatElapsed = (hours) =>
	hours < 24 ? formatHours(hours) : t("{{amount}} d", { amount: tenths(hours / 24) });

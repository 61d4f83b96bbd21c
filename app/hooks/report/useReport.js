import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { mondayOf } from "../../../rules/report.js";
import { addDays } from "../../../rules/zones.js";
import { reportKey, reportOrders, reports } from "../../stores/reports";
import { useToday } from "../common/useClock";
import { useEntry } from "../common/useEntry";
import { useWorkshop } from "../workshop/useWorkshop";

export const useReport = (days) => useFreshEntry(reports, days);

export const useReportOrders = (query) => useFreshEntry(reportOrders, query);

// No live event keeps these up to date, so each is read again when it is next looked at.
function useFreshEntry(cache, query) {
	const { id, isAdmin } = useWorkshop();
	const key = isAdmin && reportKey(id, query);

	useEffect(() => () => cache.invalidate(key), [cache, key]);

	return useEntry(cache, key);
}

/** The report's `days`, which are kept in the address, and the usual ranges to choose from. */
export function useReportDays() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const today = useToday(useWorkshop().zone);

	const lastWeeks = (count) => ({ from: addDays(mondayOf(today), 7 - 7 * count), to: today });
	const usual = [
		{ label: t("This week"), days: lastWeeks(1) },
		{ label: t("4 weeks"), days: lastWeeks(4) },
		{ label: t("13 weeks"), days: lastWeeks(13) },
	];

	const { from = usual[1].days.from, to = today } = useRoute().params ?? {};

	return {
		days: { from, to },
		usual,
		setDays: (days) => navigation.setParams(days),
		// The other day gives way, so that the range is never reversed.
		setFrom: (day) => navigation.setParams({ from: day, to: day > to ? day : to }),
		setTo: (day) => navigation.setParams({ from: day < from ? day : from, to: day }),
	};
}

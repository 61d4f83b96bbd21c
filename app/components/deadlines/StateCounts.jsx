import { useTranslation } from "react-i18next";
import Pill from "../ui/Pill";
import { STATE_ICONS } from "./DeadlinePill";

/** The red and amber counts, with words where there is room. Those `behind` always have words. */
export default function StateCounts({ counts, withWords }) {
	const { t } = useTranslation();
	const words = { late: t("{{late}} late", counts), soon: t("{{soon}} due soon", counts) };

	return (
		<>
			{["late", "soon"]
				.filter((state) => counts[state] > 0)
				.map((state) => (
					<Pill
						key={state}
						role="img"
						aria-label={words[state]}
						look={state}
						icon={STATE_ICONS[state]}
						label={withWords ? words[state] : counts[state]}
					/>
				))}
			{counts.behind > 0 && <Pill icon="flag" label={t("{{behind}} behind", counts)} />}
		</>
	);
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeEvent } from "../../hooks/card/describeEvent";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import Button from "../ui/Button";
import { Panel } from "../ui/Layout";
import ListRow from "../ui/ListRow";

const SHOWN_AT_FIRST = 8;

export default function History({ board, history }) {
	const { t } = useTranslation();
	const { zone, nameOf } = useWorkshop();
	const [showsAll, setShowsAll] = useState(false);

	const shown = showsAll ? history : history.slice(0, SHOWN_AT_FIRST);

	return (
		<Panel testID="history" title={t("History")} gap="xs">
			{shown.map((event, index) => (
				<ListRow
					isQuiet
					key={history.length - index}
					title={describeEvent(event, { t, board, zone, nameOf }) ?? t("Changed")}
					detail={[nameOf(event.by_user_id), formatInstant(event.at, zone)]
						.filter(Boolean)
						.join(" · ")}
				/>
			))}
			{shown.length < history.length && (
				<Button kind="quiet" label={t("Show earlier")} onPress={() => setShowsAll(true)} />
			)}
		</Panel>
	);
}

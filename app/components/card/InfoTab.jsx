import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "../shell/Screen";
import Banner from "../ui/Banner";
import CustomerStatus from "./CustomerStatus";
import Details, { MissingFiles } from "./Details";
import History from "./History";
import MoreActions from "./MoreActions";
import MoveBar from "./MoveBar";
import Standing from "./Standing";
import StageLine from "./StageLine";

const LowerPanels = memo(function LowerPanels({ card, files }) {
	return (
		<>
			<Details card={card} files={files} />
			<CustomerStatus card={card} />
			{!card.board.archived && <MoreActions card={card} />}
			<History card={card} />
		</>
	);
});

export default function InfoTab({ card, files }) {
	const { t } = useTranslation();
	// What lies below the first screenful follows a moment later, so that a press shows sooner.
	const deferred = useDeferredValue(card, null);
	const isLive = card.status === "open" && !card.board.archived;
	return (
		<Page footer={isLive && <MoveBar card={card} />}>
			{card.board.archived && <Banner text={t("This board is archived, so it is read-only")} />}
			{isLive && <MissingFiles card={card} />}
			<Standing card={card} isLive={isLive} />
			<StageLine card={card} isLive={isLive} />
			{deferred ? <LowerPanels card={deferred} files={files} /> : null}
		</Page>
	);
}

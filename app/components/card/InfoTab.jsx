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

export default function InfoTab({ card, files }) {
	const { t } = useTranslation();
	const isLive = card.status === "open" && !card.board.archived;
	return (
		<Page footer={isLive && <MoveBar card={card} />}>
			{card.board.archived && <Banner text={t("This board is archived, so it is read-only")} />}
			{isLive && <MissingFiles card={card} />}
			<Standing card={card} isLive={isLive} />
			<StageLine card={card} isLive={isLive} />
			<Details card={card} files={files} />
			<CustomerStatus card={card} />
			{!card.board.archived && <MoreActions card={card} />}
			<History card={card} />
		</Page>
	);
}

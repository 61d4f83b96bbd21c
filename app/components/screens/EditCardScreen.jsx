import { useTranslation } from "react-i18next";
import { useEditCard } from "../../hooks/card-form/useEditCard";
import { useCard } from "../../hooks/card/useCardData";
import CardFields from "../card-form/CardFields";
import Plan from "../card-form/Plan";
import PromiseField from "../card-form/PromiseField";
import Screen, { Page } from "../shell/Screen";
import FormFooter from "../ui/FormFooter";
import Loaded from "../ui/Loaded";
import Toggle from "../ui/Toggle";

export default function EditCardScreen({ route }) {
	const { t } = useTranslation();
	const entry = useCard(route.params.id);

	return (
		<Screen
			isBroad
			title={t("Edit order")}
			subtitle={entry.data && `#${entry.data.number} · ${entry.data.board.name}`}
		>
			<Loaded entry={entry}>{(card) => <EditCardForm card={card} />}</Loaded>
		</Screen>
	);
}

function EditCardForm({ card }) {
	const { t } = useTranslation();
	const { form, plan, replanning, mayPromise } = useEditCard(card);

	const planning = (
		<>
			<PromiseField form={form} plan={plan} isFixed={!mayPromise} />
			{replanning && (
				<Toggle
					label={t("Plan again from the promise")}
					detail={t("Deadlines set by hand stay")}
					{...replanning}
				/>
			)}
			<Plan form={form} plan={plan} />
		</>
	);

	return (
		<Page footer={<FormFooter form={form} label={t("Save order")} />}>
			<CardFields form={form} board={card.board} planning={planning} />
		</Page>
	);
}

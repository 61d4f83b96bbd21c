import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBoard } from "../../hooks/board/useBoardData";
import { useNewCard } from "../../hooks/card-form/useNewCard";
import { useCard } from "../../hooks/card/useCardData";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeProblem } from "../../locales/format";
import CardFields from "../card-form/CardFields";
import NewFiles from "../card-form/NewFiles";
import Plan from "../card-form/Plan";
import PromiseField from "../card-form/PromiseField";
import PromiseAdvice from "../forecast/PromiseAdvice";
import Screen, { Page } from "../shell/Screen";
import EmptyState from "../ui/EmptyState";
import FormFooter from "../ui/FormFooter";
import Loaded from "../ui/Loaded";
import Select from "../ui/Select";

export default function NewCardScreen({ route }) {
	const { t } = useTranslation();
	const { worksIn } = useWorkshop();
	const { boardId, repeat } = route.params;
	const board = useBoard(boardId);
	const ownStages = board.data?.stages.filter(({ id }) => worksIn(id));

	// The form stays, with what was typed, if the order that it repeats leaves the user's sight.
	const repeated = useCard(repeat);
	const [original, setOriginal] = useState();
	if (repeated.data && repeated.data !== original) setOriginal(repeated.data);

	return (
		<Screen isBroad title={t("New order")} subtitle={board.data?.name}>
			<Loaded entry={repeat && !original ? repeated : board}>
				{() =>
					ownStages.length > 0 ? (
						<NewCardForm board={board.data} ownStages={ownStages} original={original} />
					) : (
						<EmptyState
							icon="lock-closed-outline"
							title={describeProblem({ reason: "stage_hidden" })}
						/>
					)
				}
			</Loaded>
		</Screen>
	);
}

function NewCardForm({ board, ownStages, original }) {
	const { t } = useTranslation();
	const { form, plan, files, stageId } = useNewCard(board, ownStages, original);

	const advise = (promisedAt, onPromise) => (
		<PromiseAdvice board={board} route={plan.route} promisedAt={promisedAt} onPromise={onPromise} />
	);

	const planning = (
		<>
			<PromiseField form={form} plan={plan} advise={advise} />
			<Plan isNew form={form} plan={plan}>
				{ownStages.length > 1 && (
					<Select
						label={t("Starts in")}
						options={ownStages.map(({ id, name }) => ({ value: id, label: name }))}
						value={stageId}
						onChange={(id) => form.set("stage_id", id)}
					/>
				)}
			</Plan>
		</>
	);

	return (
		<Page footer={<FormFooter form={form} label={t("Save order")} />}>
			<CardFields
				isNew
				form={form}
				board={board}
				planning={planning}
				files={<NewFiles files={files} original={original} />}
			/>
		</Page>
	);
}

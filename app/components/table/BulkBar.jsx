import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/common/useAction";
import { useBulkChange } from "../../hooks/table/useBulkChange";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { confirm } from "../../stores/useOverlays";
import HoldSheet from "../card/HoldSheet";
import PrintSheet from "../labels/PrintSheet";
import { Footer } from "../shell/Screen";
import Button, { IconButton } from "../ui/Button";
import { Row } from "../ui/Layout";
import Menu from "../ui/Menu";
import Text from "../ui/Text";
import { HolderSheet, MoveSheet, PostponeManySheet, ReportSheet } from "./BulkSheets";

/** What can be done to the ticked orders. */
export default function BulkBar({ selection, boards }) {
	const { t } = useTranslation();
	const { isAdmin } = useWorkshop();
	const isDesk = useIsDesk();
	const [sheet, setSheet] = useState(null);
	const { apply, report, closeReport } = useBulkChange(selection);
	const [applyNow, isBusy] = useAction(apply);

	const cards = [...selection.selected.values()];
	const count = cards.length;
	const close = () => setSheet(null);
	const applyAndClose = (change) => apply(change).then(close);

	async function cancel() {
		const agreed = await confirm({
			title: t("Cancel {{count}} orders?", { count }),
			text: t("They leave the board, and an admin can reopen each."),
			yes: t("Cancel the orders"),
			no: t("Keep them"),
			isDestructive: true,
		});
		if (agreed) applyNow({ kind: "cancel" });
	}

	const actions = [
		{ label: t("Change holder"), icon: "person-outline", onPress: () => setSheet("holder") },
		{ label: t("Postpone"), icon: "calendar-outline", onPress: () => setSheet("postpone") },
		{ label: t("Move"), icon: "arrow-forward", onPress: () => setSheet("move") },
		{ label: t("Put on hold"), icon: "hand-left-outline", onPress: () => setSheet("hold") },
		cards.some((card) => card.hold) && {
			label: t("Lift the hold"),
			icon: "hand-left",
			onPress: () => applyNow({ kind: "hold", reason: null }),
		},
		{ label: t("Print"), icon: "print-outline", onPress: () => setSheet("print") },
		isAdmin && {
			label: t("Cancel the orders"),
			icon: "close-circle-outline",
			isDestructive: true,
			onPress: cancel,
		},
	].filter(Boolean);
	const shown = isDesk ? 4 : 1;

	if (report) return <ReportSheet report={report} onClose={closeReport} />;
	if (count === 0) return null;

	return (
		<Footer>
			<Row wrap={isDesk} gap={isDesk ? "sm" : "xs"}>
				<IconButton icon="close" label={t("Clear the selection")} onPress={selection.clear} />
				<Text bold grow={!isDesk} role="status">
					{t("{{ticked}} selected", { ticked: count })}
				</Text>
				{actions.slice(0, shown).map(({ icon, ...action }) => (
					<Button key={icon} icon={isDesk && icon} disabled={isBusy} {...action} />
				))}
				{actions.length > shown && <Menu label={t("More")} items={actions.slice(shown)} />}
			</Row>

			{sheet === "holder" && <HolderSheet onApply={applyNow} onClose={close} />}
			{sheet === "move" && (
				<MoveSheet cards={cards} boards={boards} onApply={applyNow} onClose={close} />
			)}
			{sheet === "postpone" && <PostponeManySheet onApply={applyAndClose} onClose={close} />}
			{sheet === "print" && <PrintSheet cards={cards} onClose={close} />}
			{sheet === "hold" && (
				<HoldSheet
					title={t("Put on hold")}
					onHold={(reason) => applyAndClose({ kind: "hold", reason })}
					onClose={close}
				/>
			)}
		</Footer>
	);
}

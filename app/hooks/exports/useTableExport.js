import { XLSX_TYPE } from "../../../rules/files.js";
import { dayOf } from "../../../rules/zones.js";
import { serverNow } from "../../services/clock";
import { saveFile } from "../../services/device/sharing";
import { exportService } from "../../services/exports";
import { useAction } from "../common/useAction";
import { useWorkshop } from "../workshop/useWorkshop";

/** Gives `[run, isBusy]`. `run(filters)` saves every order that the table's filters choose. */
export function useTableExport() {
	const { id, name, zone } = useWorkshop();

	return useAction(async (filters) => {
		const bytes = await exportService.table(id, filters);
		await saveFile(`${name} orders ${dayOf(serverNow(), zone)}.xlsx`, bytes, XLSX_TYPE);
	});
}

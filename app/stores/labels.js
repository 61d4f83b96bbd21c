import { isNamed } from "../../rules/links.js";
import { attachmentService } from "../services/attachments";
import { cardService } from "../services/cards";
import { labelService } from "../services/labels";
import { findOnDevice } from "./boards";

/** The id of the order whose label has `token`. The boards on the device answer first. */
export async function findByCode(token) {
	const known = await findOnDevice((card) => card.qr_token === token);
	return known?.card.id ?? (await labelService.findByCode(token)).card_id;
}

/** The orders whose number or job number is `name`, by the device's boards where there is no connection. */
export async function findByName(workshopId, name) {
	try {
		return (await labelService.findByName(workshopId, name)).items;
	} catch (error) {
		const isWanted = (card, board) => board.workshop_id === workshopId && isNamed(card, name);
		const known = error.isTemporary && (await findOnDevice(isWanted));
		if (!known) throw error;

		return [known.card];
	}
}

/** Each of `listed` in full, as `{ card, files }`. They are not kept, as there may be hundreds. */
export async function readForPrinting(listed) {
	const orders = [];

	for (const { id } of listed) {
		const [card, files] = await Promise.all([cardService.read(id), attachmentService.list(id)]);
		orders.push({ card, files: files.items });
	}
	return orders;
}

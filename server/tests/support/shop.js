import { randomUUID } from "node:crypto";
import { signUp } from "./client.js";

/** A workshop with its owner and a Cut → Weld → Paint board. */
export async function openShop(
	server,
	{ pro = false, zone = "Europe/Berlin", fields, name = "Test Works" } = {},
) {
	const owner = await signUp(server, "Olga Owner");
	const { id } = await owner.call("POST /workshops", { name, time_zone: zone });
	const path = `/workshops/${id}`;
	const buy = (plan = "pro_12m", receipt = randomUUID()) =>
		owner.call("POST /workshop/plan", { workshop_id: id, plan_id: plan, receipt });
	if (pro) await buy();

	const addBoard = (board = {}) =>
		owner.call(`POST ${path}/boards`, {
			name: "Orders",
			stages: ["Cut", "Weld", "Paint"].map((stage) => ({ name: stage })),
			...board,
		});
	const board = await addBoard({ fields });
	const [cut, weld, paint] = board.stages;

	const invite = (email, { role = "member", stages = [] } = {}) =>
		owner.call(`POST ${path}/invites`, { email, role, stage_ids: stages.map((stage) => stage.id) });

	async function hire(personName, terms) {
		const person = await signUp(server, personName);
		const { token } = await invite(person.email, terms);
		return { ...person, membership: await person.call(`POST /invites/${token}/accept`, {}) };
	}

	return {
		id,
		path,
		owner,
		board,
		cut,
		weld,
		paint,
		buy,
		addBoard,
		invite,
		hire,
		plan: () => owner.call(`GET ${path}/plan`),
		addCard: (card = {}) =>
			owner.call(`POST /boards/${board.id}/cards`, { title: "Gate", ...card }),
	};
}

import { client } from "./client.js";

export const PIN = "0042";

/** A station of `shop`, as a caller with its token. */
export async function enrol(server, shop) {
	const { id, token, url } = await shop.owner.call(`POST ${shop.path}/stations`, { name: "Saw" });
	const station = client(server, token);

	async function signIn(person, pin = PIN) {
		const session = await station.call("POST /station/sign-in", { user_id: person.id, pin });
		return { ...person, ...client(server, session.token) };
	}

	return { ...station, id, url, signIn };
}

export async function addWorker(shop, name, stages = []) {
	const membership = await shop.owner.call(`POST ${shop.path}/workers`, {
		display_name: name,
		pin: PIN,
		stage_ids: stages.map(({ id }) => id),
	});
	return { id: membership.user_id, membership };
}

export const setOwnPin = (person) =>
	person.call(`PUT /members/${person.membership.id}/pin`, { pin: PIN });

import assert from "node:assert/strict";
import { test } from "node:test";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

test("a number or job number finds those of its orders that the user may see", async () => {
	const { owner, path, cut, weld, addCard, hire } = await openShop(server);
	const an = await hire("An", { stages: [cut] });
	await addCard({ reference: "WO-7" });
	await addCard({ reference: "1", stage_id: weld.id });
	const lookup = (name) => `${path}/lookup?${new URLSearchParams({ name })}`;
	const found = async (person, name) =>
		(await person.list(lookup(name))).map(({ number }) => number);

	assert.deepEqual(await found(owner, "1"), [1, 2]);
	for (const name of ["1", "#1", " wo-7 "]) assert.deepEqual(await found(an, name), [1]);

	await an.refused("403 no_access card_hidden", `GET ${lookup("#2")}`);
	for (const name of ["001", "WO-%", "99999999999"])
		await an.refused("404 not_found unknown_number", `GET ${lookup(name)}`);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

test("a customer is completed from the orders that the user can see, with their last phone", async () => {
	const { owner, path, weld, addCard, hire } = await openShop(server);
	await addCard({ customer: "Müller Bau", customer_phone: "030 1111" });
	await addCard({ customer: "Müller Bau", customer_phone: "030 2222" });
	await addCard({ customer: "Müller Bau" });
	await addCard({ title: "Mulcher blade", customer: "Oak Farm" });
	await addCard({ customer: "Mulligan", stage_id: weld.id });

	assert.deepEqual(await owner.list(`${path}/customers?q=mul`), [
		{ name: "Mulligan", phone: "" },
		{ name: "Müller Bau", phone: "030 2222" },
	]);

	const welder = await hire("An", { stages: [weld] });
	assert.deepEqual(await welder.list(`${path}/customers?q=mul`), [{ name: "Mulligan", phone: "" }]);
});

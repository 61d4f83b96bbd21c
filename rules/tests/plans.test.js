import assert from "node:assert/strict";
import { test } from "node:test";
import { planStanding } from "../plans.js";

for (const [plan, daysLeft, refused, standing] of [
	["trial", 15, [], "trial"],
	["trial", 14, [], "ending_soon"],
	["trial", 90, ["board", "seat"], "trial"],
	["pro", 15, [], "pro"],
	["pro", 100, ["board"], "at_ceiling"],
	["pro", 100, ["seat"], "at_ceiling"],
	["pro", 14, ["seat"], "ending_soon"],
	["pro", 3, ["board", "seat", "card"], "over_limit"],
	["expired", 0, ["board", "seat", "card"], "expired"],
]) {
	test(`${plan} with ${daysLeft} days left, refusing [${refused}], stands as ${standing}`, () => {
		const refusals = Object.fromEntries(refused.map((kind) => [kind, { code: "plan_limit" }]));
		assert.equal(planStanding({ plan, days_left: daysLeft, refusals }), standing);
	});
}

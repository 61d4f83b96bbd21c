import { HOUR, toIso } from "../rules/time.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";
import { MORNING, openMenu } from "./support/steps.js";

const { server, open, story } = useStage();

story("each of the report's numbers opens the orders behind it", async () => {
	server.setTime(MORNING);
	const { owner, cut, addCard } = await openShop(server);
	const promisedIn = (hours) => addCard({ promised_at: toIso(server.now() + hours * HOUR) });
	for (const card of [await promisedIn(9), await promisedIn(1)]) {
		server.advance(2 * HOUR);
		await owner.move(card, cut, null);
	}

	const user = await open(owner, "boards", { size: "phone" });
	await openMenu(user, "Report");
	await user.sees("1 of 2");

	await user.press("Promises missed: 1");
	await user.lists(null, [2]);
	await user.sees("3 h after the promise");
	await user.press("Back");

	await user.press("Cut: 3 h");
	await user.lists(null, [2, 1]);
});

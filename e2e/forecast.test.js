import { assessAllOrders } from "../server/forecasts/assess.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";

const { server, open, story } = useStage();

async function openShopWithHours() {
	server.setTime("2027-03-08T07:00:00Z");
	const shop = await openShop(server);
	const stages = shop.board.stages.map((stage, index) => ({
		...stage,
		usual_hours: [4, 12, 4][index],
	}));
	await shop.owner.editBoard(shop.board, { stages });

	return shop;
}

story("the form answers as a date is picked, and offers the safe date in one press", async () => {
	const { owner, board } = await openShopWithHours();
	const user = await open(owner, `boards/${board.id}/new-order`, { size: "phone" });
	const pickMarch = (day) =>
		user.page.getByRole("dialog").getByTestId(`react-native-paper-dates-day-2027-2-${day}`).click();

	await user.sees("Likely Wed, safe by Thu");
	await user.press(/^Promised for/);
	await user.sees("Unlikely by then");
	await pickMarch(10);
	await user.sees("Probably, with little to spare");
	await user.press(/^Set promise/);

	await user.press("Promise Thu 11 Mar");
	await user.sees("Yes, that date is safe");
	await user.reads("plan", /Paint Thu 11/);
});

story("an order says when it is likely to be finished, why, and that it is at risk", async () => {
	const { owner, addCard } = await openShopWithHours();
	const card = await addCard({ promised_at: "2027-03-09" });
	await assessAllOrders(server.services);

	const user = await open(owner, `cards/${card.id}`);
	await user.reads("forecast", /At risk · Likely Wed, safe by Thu\s+It will wait longest in Weld/);

	await owner.edit(card, { promised_at: "2027-03-19" });
	await user.reads("forecast", /^\W*Likely Wed/);
});

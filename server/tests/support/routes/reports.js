import { ADMINS, inWorkshop } from "../callers.js";

const range = { from: "2020-01-01", to: "2199-01-01" };

export const ROUTES = {
	"GET /workshops/:id/report": inWorkshop(ADMINS, undefined, () => range),
	"GET /workshops/:id/report/orders": inWorkshop(ADMINS, undefined, (shop) => ({
		...range,
		group: "person",
		of: shop.an.id,
	})),
};

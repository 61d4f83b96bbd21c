import { ADMINS, inWorkshop, MEMBERS, onBoard } from "../callers.js";

export const ROUTES = {
	"GET /workshops/:id/boards": inWorkshop(MEMBERS),
	"POST /workshops/:id/boards": inWorkshop(ADMINS, (shop) => ({
		name: "B",
		stages: [{ name: "S", assignee_ids: [shop.an.id] }],
		fields: [{ label: "F", type: "choice", options: ["A"], required: true }],
	})),
	"GET /workshops/:id/customers": inWorkshop(MEMBERS),
	"GET /boards/:id": onBoard(MEMBERS),
	"PATCH /boards/:id": {
		...onBoard(ADMINS, ({ board }) => ({
			version: board.version,
			name: "B",
			stages: board.stages,
			fields: board.fields,
		})),
		spoils: true,
	},
	"POST /boards/:id/preview": onBoard(ADMINS, ({ board }) => ({
		version: board.version,
		stages: board.stages.toReversed(),
		fields: board.fields.map((field) => ({ ...field, type: "date" })),
	})),
	"GET /workshops/:id/open-cards": inWorkshop(MEMBERS),
};

export const EVENTS = {
	"board.changed": MEMBERS,
};

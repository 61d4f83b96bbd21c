import { MEMBERS, onBoard, onCard, READERS } from "../callers.js";

export const ROUTES = {
	"GET /cards/:id/forecast": onCard(READERS),
	"GET /boards/:id/forecast": onBoard(MEMBERS),
};

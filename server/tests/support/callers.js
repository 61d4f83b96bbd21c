import { randomUUID } from "node:crypto";

export const CALLERS = ["signedOut", "stranger", "removed", "bao", "an", "admin", "owner"];

// Who is let through. An works in the card's stage, and Bảo in another stage of its board.
export const ANYONE = CALLERS;
export const SIGNED_IN = CALLERS.slice(1);
export const MEMBERS = ["bao", "an", "admin", "owner"];
export const READERS = ["an", "admin", "owner"];
export const ADMINS = ["admin", "owner"];
export const TALKERS = ["an", "admin"];

export const inWorkshop = (who, body, query) => ({ who, id: (shop) => shop.id, body, query });
export const onBoard = (who, body) => ({ who, id: (shop) => shop.board.id, body });
export const onCard = (who, body) => ({ who, id: (shop) => shop.card.id, body });
export const inThread = (body) => ({ who: TALKERS, id: (shop) => shop.thread.id, body });
export const message = () => ({ id: randomUUID(), body: "Hello" });
export const email = () => `${randomUUID()}@example.com`;

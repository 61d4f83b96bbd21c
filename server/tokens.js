import { createHash, randomBytes } from "node:crypto";

/** 16 bytes give 22 characters. */
export const randomToken = (bytes = 32) => randomBytes(bytes).toString("base64url");

export const hashToken = (token) => createHash("sha256").update(token).digest("hex");

import { PASSWORD as DEMO_PASSWORD } from "../../../server/demo/story.js";
import { client, PASSWORD } from "../../../server/tests/support/client.js";
import { openShop as openShopOn } from "../../../server/tests/support/shop.js";

export const server = { url: process.env.TEST_SERVER_URL };

export const DEMO_OWNER = { email: "marta@demo.example", password: DEMO_PASSWORD };

/** Calls the API as another of this person's devices would. */
export async function callerFor(credentials) {
	const { token } = await client(server).call("POST /auth/login", credentials);
	return client(server, token);
}

export const openShop = (options) => openShopOn(server, options);

export const credentialsOf = ({ email }) => ({ email, password: PASSWORD });

export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

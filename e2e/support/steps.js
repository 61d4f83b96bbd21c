import { HOUR, toIso } from "../../rules/time.js";

/** 09:00 on a Tuesday in Berlin, where the test shops are. */
export const MORNING = "2031-03-11T08:00:00Z";

export const dueIn = (server, stage, hours, holder) => ({
	stage_id: stage.id,
	due_at: toIso(server.now() + hours * HOUR),
	holder_id: holder?.id,
});

export async function signIn(user, { email }, password) {
	await user.type("Email", email);
	await user.type("Password", password);
	await user.press("Sign in");
}

export async function signUp(user, name, email, password) {
	await user.type("Your name", name);
	if (email) await user.type("Email", email);
	await user.type("Password", password);
	await user.press("Sign up");
}

/** In an order's form. */
export async function setDeadline(user, stage, day, hour) {
	const plan = user.byId("plan");
	if ((await plan.getAttribute("aria-expanded")) === "false") await plan.click();

	await user.press(new RegExp(`^${stage} deadline`));
	await user.press(day);
	if (hour < "08:00" || hour > "17:00") await user.press("Other hours");
	if (hour) await user.press(hour);
	await user.press(/^Set deadline/);
}

export async function openMenu(user, entry) {
	await user.press("Menu");
	await user.press(entry);
}

/** A board has buttons for these where there is room, and otherwise a menu. */
export async function fromBoard(user, entry) {
	const button = (name) => user.page.getByRole("button", { name, exact: true });
	await button(entry).or(button("More")).first().waitFor();
	if (await button(entry).isVisible()) return user.press(entry);

	await fromMenu(user, "More", entry);
}

export async function fromMenu(user, menu, entry) {
	await user.press(menu);
	await user.page.getByRole("menuitem", { name: entry }).click();
}

export async function comment(user, text) {
	await user.type("Write a comment", text);
	await user.press("Send");
}

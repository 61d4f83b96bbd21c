import { spawn } from "node:child_process";
import { once } from "node:events";
import { Builder, By, Key } from "selenium-webdriver";
import { findFreePort } from "selenium-webdriver/net/portprober.js";
import { eventually } from "../../server/tests/support/eventually.js";

/** Safari's engine as WebKitGTK has it, in a narrow window on a screen of its own. */
export async function launchWebKit() {
	const port = await findFreePort("127.0.0.1");
	const server = spawn("xvfb-run", ["-a", "WebKitWebDriver", `--port=${port}`], {
		detached: true,
		stdio: "ignore",
	});
	await once(server, "spawn");
	const stopServer = () => process.kill(-server.pid);

	try {
		const url = `http://127.0.0.1:${port}`;
		await eventually(() => fetch(`${url}/status`));
		const driver = await new Builder()
			.usingServer(url)
			.withCapabilities({ browserName: "MiniBrowser" })
			.build();
		await driver.manage().window().setRect({ width: 480, height: 900 });

		return { ...personAt(driver), close: () => driver.quit().finally(stopServer) };
	} catch (error) {
		stopServer();
		throw error;
	}
}

function personAt(driver) {
	const inView = (path) => By.xpath(`//*[${path}][not(ancestor::*[@aria-hidden="true"])]`);
	const withElement = (locator, act) =>
		eventually(async () => act(await driver.findElement(locator)));
	const named = (role) => (name) =>
		withElement(
			inView(
				`@role="${role}" and (starts-with(@aria-label, "${name}") or .//*[starts-with(., "${name}")])`,
			),
			(element) => element.click(),
		);

	return {
		driver,
		press: named("button"),
		tab: named("tab"),
		sees: (words) => withElement(inView(`text()[contains(., "${words}")]`), () => {}),
		type: (label, text) =>
			withElement(inView(`(self::input or self::textarea) and @aria-label="${label}"`), (input) =>
				input.sendKeys(Key.END, text),
			),

		/** WebDriver cannot work a file dialog, so that stays shut and its input is given the path. */
		async pick(action, file) {
			await driver.executeScript(() => {
				HTMLInputElement.prototype.dispatchEvent = function (event) {
					return event.type === "click" || EventTarget.prototype.dispatchEvent.call(this, event);
				};
			});
			await action();
			await withElement(By.css("input[type=file]"), (input) => input.sendKeys(file));
		},
	};
}

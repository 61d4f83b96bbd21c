const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
	timers = [];

	async setup() {
		await super.setup();
		// jest-expo replaces the global ones with stubs that reach nothing.
		this.global.network = { fetch, FormData, Blob };
		// An app never ends by itself, so its timers are stopped for it.
		this.global.setTimeout = (...args) => {
			// A reply can come after the last test, and ask for a retry.
			const timer = this.context ? setTimeout(...args) : undefined;
			this.timers.push(timer);
			return timer;
		};
	}

	async teardown() {
		this.timers.forEach(clearTimeout);
		await super.teardown();
	}
};

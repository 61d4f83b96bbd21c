// Libraries that ship only as ES modules or with JSX in them.
const TRANSFORMED = "@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|color";
const SOURCE = "\\.[jt]sx?$";

function project(platform) {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	const [transformer, options] = preset.transform[SOURCE];
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		testMatch: ["<rootDir>/tests/*.test.{js,jsx}"],
		testEnvironment: "<rootDir>/tests/support/environment.js",
		setupFilesAfterEnv: ["<rootDir>/tests/support/set-up.js"],
		transform: {
			[SOURCE]: [transformer, { ...options, plugins: ["@babel/plugin-transform-dynamic-import"] }],
		},
		transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED})`, "/@react-native/babel-preset/"],
	};
}

module.exports = {
	projects: ["ios", "android"].map(project),
	globalSetup: "<rootDir>/tests/support/start-server.js",
	globalTeardown: "<rootDir>/tests/support/stop-server.js",
	maxWorkers: 2,
	testTimeout: 180_000,
};

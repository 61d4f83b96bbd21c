import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";

const TESTS = ["**/tests/**", "e2e/**", "bench/**"];

/** Data flows screen → hook → store → service, and rules/ knows neither the app nor the server. */
const mayNotImport = (files, ...group) => ({
	files: [files],
	ignores: TESTS,
	rules: {
		"no-restricted-imports": [
			"error",
			{ patterns: [{ group, message: "See docs/architecture.md for what may import what." }] },
		],
	},
});
const SERVER = "**/server/**";

// A browser draws text anywhere, and a phone throws on any that is outside a Text.
const NOT_TEXT =
	"JSXElement:not([openingElement.name.name=/(Text|Heading)$/], [openingElement.name.property.name='Title'])";
const LOOSE_TEXT = [
	"JSXText[value=/\\S/]",
	"JSXExpressionContainer > TemplateLiteral",
	"JSXExpressionContainer > CallExpression[callee.name='t']",
	"JSXExpressionContainer > LogicalExpression[operator='&&'][left.property.name='length']",
].map((text) => ({ selector: `${NOT_TEXT} > ${text}`, message: "Put text inside a Text." }));

export default defineConfig([
	{ ignores: ["dist", "app/dist", "app/android", "app/ios", "app/.expo"] },
	js.configs.recommended,
	expo,
	{
		languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
		rules: {
			"import/named": "error",
			"import/no-unresolved": ["error", { ignore: ["^virtual:", "\\?url$"] }],
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
			eqeqeq: ["error", "smart"],
			"no-unused-vars": ["error", { argsIgnorePattern: "^_", varsIgnorePattern: "^_" }],
		},
	},
	{
		files: ["{server,scripts,bin,bench,e2e}/**", "rules/tests/**", "app/web/**", "**/*.config.*"],
		languageOptions: { globals: globals.node },
	},
	// Outside the app, a `use…` function is no React hook, and no bundler rewrites process.env.
	{
		files: ["{server,e2e,bench,scripts}/**"],
		rules: {
			"react-hooks/rules-of-hooks": "off",
			"react-hooks/immutability": "off",
			"expo/no-env-var-destructuring": "off",
			"expo/no-dynamic-env-var": "off",
		},
	},
	{ files: ["app/tests/**"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
	{
		files: ["app/**/*.jsx"],
		ignores: ["**/*.web.jsx", ...TESTS],
		rules: { "no-restricted-syntax": ["error", ...LOOSE_TEXT] },
	},
	mayNotImport("rules/**", "**/app/**", SERVER, "node:*", "react*"),
	mayNotImport("server/**", "**/app/**"),
	{
		...mayNotImport(
			"server/**",
			"**/app/**",
			"@electric-sql/*",
			"**/embedded.js",
			"**/postgres.js",
		),
		ignores: [...TESTS, "server/database/**"],
	},
	mayNotImport("app/**", SERVER),
	mayNotImport("app/components/**", SERVER, "**/services/**"),
	mayNotImport("app/hooks/**", SERVER, "**/components/**"),
	mayNotImport("app/stores/**", SERVER, "**/components/**", "**/hooks/**"),
	mayNotImport("app/services/**", SERVER, "**/components/**", "**/hooks/**", "**/stores/**"),
]);

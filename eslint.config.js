import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const NOT_SHIPPED = {
	group: ["**/dev", "**/dev/**", "**/tests/**", "**/e2e/**", "**/bench/**"],
	message: "Nothing shipped imports dev tooling or tests.",
};
const otherSide = name => ({
	group: [`**/${name}`, `**/${name}/**`],
	message: "Phone and server share only rules/.",
});
const UNSCOPED = {
	group: ["**/models/*.model.js", "**/models/index.js", "**/config/database.js"],
	message: "Reach the database through a scope, which keeps a query inside one company.",
};
const forbid = (files, ...patterns) => ({
	files,
	ignores: ["*/tests/**"],
	rules: { "no-restricted-imports": ["error", { patterns: [NOT_SHIPPED, ...patterns] }] },
});

const APP_FILES = ["frontend/**/*.js", "dev/index.js", "dev/app/**/*.js"];

export default defineConfig([
	globalIgnores(["**/dist", "**/dist-*", "**/.expo", "**/test-results"]),
	js.configs.recommended,
	{ ignores: APP_FILES, languageOptions: { globals: globals.node } },
	{ files: APP_FILES, extends: [expo] },
	{ files: ["frontend/tests/**"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
	{ files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
	{
		rules: {
			eqeqeq: "error",
			"prefer-const": "error",
			"no-unused-vars": ["error", { ignoreRestSiblings: true }],
		},
	},
	forbid(["rules/**"], otherSide("backend"), otherSide("frontend")),
	forbid(["frontend/**"], otherSide("backend")),
	forbid(["backend/**"], otherSide("frontend")),
	forbid(["backend/{routes,controllers,services}/**"], otherSide("frontend"), UNSCOPED),
]);

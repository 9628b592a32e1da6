const ES_MODULES = "color|@shopify/flash-list|@openspacelabs|p-limit|yocto-queue";

function project(platform) {
	const [untransformed, ...others] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
	return {
		preset: `jest-expo/${platform}`,
		roots: ["<rootDir>/tests"],
		setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/nativeModules.js"],
		transformIgnorePatterns: [untransformed.replace("(?!(", `(?!(${ES_MODULES}|`), ...others],
	};
}

module.exports = { maxWorkers: 2, testTimeout: 120_000, projects: ["ios", "android"].map(project) };

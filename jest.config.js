const expoPreset = require("jest-expo/jest-preset");

const DATE_TESTS =
  "<rootDir>/test/**/(dates|timeZone|formatDate|easter|dateRules|holidays|buildAgenda|nextBirthday|planReminders).test.js";
const TIME_ZONES = ["Europe/Athens", "Australia/Melbourne", "America/Los_Angeles"];
const UNCOMPILED_PACKAGES = "nativewind|@gorhom|standard-navigation|uuid";

/** Pure logic runs in plain Node, which also proves that it imports nothing from React Native. */
const coreProject = {
  displayName: "core",
  testMatch: ["<rootDir>/test/**/*.test.js"],
  testPathIgnorePatterns: ["<rootDir>/test/(browser|services)/"],
};

function createTimeZoneProject(timeZone) {
  return {
    displayName: timeZone,
    testMatch: [DATE_TESTS],
    testEnvironment: "<rootDir>/test/setup/TimeZoneEnvironment.js",
    testEnvironmentOptions: { timeZone },
  };
}

function createPlatformProject(platform, componentTestPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [componentTestPattern, "<rootDir>/test/services/*.test.js"],
    globalSetup: "<rootDir>/test/setup/compileStyles.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/test/setup/components.js",
      "<rootDir>/test/setup/nativeStyles.js",
    ],
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${UNCOMPILED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: [
    coreProject,
    ...TIME_ZONES.map(createTimeZoneProject),
    createPlatformProject("android", "<rootDir>/test/**/*.test.jsx"),
    createPlatformProject("ios", "<rootDir>/test/(acceptance|services)/*.test.jsx"),
  ],
  // The first run transforms React Native lazily, inside the first test of each worker.
  testTimeout: 120_000,
};

/** Pure logic runs in plain Node, which also proves that it imports nothing from React Native. */
const coreProject = {
  displayName: "core",
  testMatch: ["<rootDir>/test/**/*.test.js"],
  testPathIgnorePatterns: ["<rootDir>/test/(browser|services)/"],
};

module.exports = {
  projects: [coreProject],
  // The first run transforms React Native lazily, inside the first test of each worker.
  testTimeout: 120_000,
};

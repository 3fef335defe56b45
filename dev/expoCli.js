const { spawn } = require("node:child_process");
const path = require("node:path");

/** With these, the Expo CLI needs no network and no display. */
const OFFLINE_ENVIRONMENT = {
  BROWSER: "none",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

function spawnExpo(cliArguments, spawnOptions) {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    cwd: path.resolve(__dirname, ".."),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: "inherit",
    ...spawnOptions,
  });
}

module.exports = { spawnExpo };

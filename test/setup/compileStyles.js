const { execFileSync } = require("node:child_process");

/** Compiles the app's Tailwind classes for a phone, once for all test files. */
module.exports = async function compileStyles() {
  process.env.NATIVE_CSS = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--input", "global.css"],
    { env: { ...process.env, NATIVEWIND_OS: "android" }, encoding: "utf8", stdio: "pipe" },
  );
};

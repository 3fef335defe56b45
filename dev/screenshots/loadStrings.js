const path = require("node:path");
const vm = require("node:vm");
const { buildSync } = require("esbuild");

/** Returns the app's string table, so that one state finds its controls in both languages. */
function loadStrings(language) {
  const { outputFiles } = buildSync({
    entryPoints: [path.resolve(__dirname, "../../src/shared/i18n/strings.js")],
    bundle: true,
    globalName: "i18n",
    write: false,
  });
  return vm.runInNewContext(`${outputFiles[0].text}; i18n`).getStrings(language);
}

module.exports = { loadStrings };

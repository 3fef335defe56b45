/** Exports the Android and iOS bundles, and fails if one includes a development module. */
const assert = require("node:assert/strict");
const { once } = require("node:events");
const fs = require("node:fs");
const path = require("node:path");

const { spawnExpo } = require("./expoCli");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../dist");
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|benchmark)\//;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

async function checkBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");
  const exportArguments = [
    "export",
    "--source-maps",
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ];
  const [exitCode] = await once(spawnExpo(exportArguments), "exit");
  assert.equal(exitCode, 0, "expo export failed");

  for (const platform of ["android", "ios"]) {
    const { bundle } = readJson("metadata.json").fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);
    assert.ok(
      sources.includes("/src/services/createDeviceServices.js"),
      `${platform} bundle lacks the device services`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
      [],
    );

    const megabytes = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(2)} MB, no development module`);
  }
}

checkBundles();

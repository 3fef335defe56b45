const { setTimeout: sleep } = require("node:timers/promises");

const { spawnExpo } = require("../expoCli");
const { findFreePort } = require("../findFreePort");

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

function isReachable(url) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the preview, unless `PREVIEW_URL` names one that is already running. */
async function startPreviewServer(expoCommand = ["start", "dev", "--web"]) {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: () => {} };
  }

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const expoProcess = spawnExpo([...expoCommand, "--port", String(port)], {
    stdio: "ignore",
  });
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReachable(url))) {
    if (Date.now() > deadline) {
      expoProcess.kill();
      throw new Error(`preview at ${url} did not start within ${START_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stop: () => expoProcess.kill() };
}

module.exports = { startPreviewServer };

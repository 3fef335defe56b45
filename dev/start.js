const { spawnExpo } = require("./expoCli");
const { findFreePort } = require("./findFreePort");

async function startPreview() {
  const port = process.env.PORT ?? (await findFreePort());
  console.log(`Rodi preview: http://localhost:${port}`);

  const expoProcess = spawnExpo(["start", "dev", "--web", "--port", String(port)]);
  expoProcess.on("exit", (exitCode) => process.exit(exitCode));
  process.on("SIGTERM", () => expoProcess.kill());
}

startPreview();

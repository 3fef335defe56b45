const net = require("node:net");

const FIRST_PORT = 8081;

function isPortFree(port) {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once("error", () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

async function findFreePort() {
  let port = FIRST_PORT;
  while (!(await isPortFree(port))) {
    port += 1;
  }
  return port;
}

module.exports = { findFreePort };

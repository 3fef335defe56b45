/** Runs each file in `flows/` against one preview server and one browser. */
const fs = require("node:fs");
const path = require("node:path");
const { after, before, describe } = require("node:test");

const { closeBrowser, launchBrowser } = require("./preview");

const flowDirectory = path.join(__dirname, "flows");

describe("preview", () => {
  before(launchBrowser);
  after(closeBrowser);

  for (const fileName of fs.readdirSync(flowDirectory)) {
    require(path.join(flowDirectory, fileName));
  }
});

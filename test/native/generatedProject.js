import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";

import { spawnExpo } from "../../dev/expoCli";

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");

// Prebuild rewrites package.json, so it runs on copies.
const COPIED_PATHS = ["app.json", "assets", "locales", "package.json", "plugins"];

/** Runs `expo prebuild` for both platforms, and resolves to its temporary directory. */
export async function generateProject() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "rodi-prebuild-"));
  for (const name of COPIED_PATHS) {
    fs.cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, "node_modules"),
    path.join(directory, "node_modules"),
    "junction",
  );

  const expoProcess = spawnExpo(["prebuild", "--no-install"], {
    cwd: directory,
    stdio: ["ignore", "ignore", "pipe"],
  });
  const [errorOutput, [exitCode]] = await Promise.all([
    text(expoProcess.stderr),
    once(expoProcess, "exit"),
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo prebuild in ${directory} exited with code ${exitCode}:\n${errorOutput}`);
  }
  return directory;
}

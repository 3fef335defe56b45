import { XML } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import mavenPermissions from "../fixtures/mavenPermissions.json";
import { REPOSITORY_DIRECTORY } from "./generatedProject";

function runAutolinking(command) {
  const cliArguments = [
    require.resolve("expo/bin/autolinking"),
    command,
    "--platform",
    "android",
    "--json",
  ];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: REPOSITORY_DIRECTORY }));
}

/** Returns the manifest paths of React Native and of every autolinked library. */
export function listLibraryManifestPaths() {
  const { reactNativePath, dependencies } = runAutolinking("react-native-config");
  const projects = [
    { sourceDir: path.join(reactNativePath, "ReactAndroid") },
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ...runAutolinking("resolve").modules.flatMap((expoModule) => expoModule.projects),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

/**
 * Models Gradle's manifest merger: applies `manifestPaths`, lowest priority first, over the
 * permissions of the Maven libraries. Resolves to the sorted permission names.
 */
export async function mergePermissions(manifestPaths) {
  const names = new Set(Object.values(mavenPermissions).flat());
  for (const manifestPath of manifestPaths) {
    const { manifest } = await XML.readXMLAsync({ path: manifestPath });
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      if (attributes["tools:node"] === "remove") {
        names.delete(attributes["android:name"]);
      } else {
        names.add(attributes["android:name"]);
      }
    }
  }
  return [...names].sort();
}

const path = require("node:path");
const { withDangerousMod, XML } = require("expo/config-plugins");

const NETWORK_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
];

/**
 * Removes the network permissions from Android release builds. `android.blockedPermissions` would
 * also remove them from development builds, which load their code from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, ["android", writeReleaseManifest]);
};

async function writeReleaseManifest(modConfig) {
  const { platformProjectRoot } = modConfig.modRequest;
  const manifest = {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": NETWORK_PERMISSIONS.map((name) => ({
      $: { "android:name": name, "tools:node": "remove" },
    })),
  };
  await XML.writeXMLAsync({
    path: path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml"),
    xml: { manifest },
  });
  return modConfig;
}

import { AndroidConfig, XML } from "expo/config-plugins";
import fs from "node:fs";
import path from "node:path";

import { listLibraryManifestPaths, mergePermissions } from "./androidPermissions";
import { generateProject, REPOSITORY_DIRECTORY } from "./generatedProject";

const ANDROID_MAIN = "android/app/src/main";
const ALARM_MAIN = path.join(REPOSITORY_DIRECTORY, "modules/midnight-alarm/android/src/main");

let projectDirectory;

function readText(filePath) {
  return fs.readFileSync(path.resolve(projectDirectory, filePath), "utf8");
}

beforeAll(async () => {
  projectDirectory = await generateProject();
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe("Android", () => {
  let libraryManifestPaths;
  let mainManifest;
  let application;

  function listPermissions(buildType) {
    const appManifestPaths = ["main", buildType].map((sourceSet) =>
      path.join(projectDirectory, "android/app/src", sourceSet, "AndroidManifest.xml"),
    );
    return mergePermissions([...libraryManifestPaths, ...appManifestPaths]);
  }

  beforeAll(async () => {
    libraryManifestPaths = listLibraryManifestPaths();
    mainManifest = await XML.parseXMLAsync(readText(`${ANDROID_MAIN}/AndroidManifest.xml`));
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest);
  });

  test("a release build has only the permissions that the app uses", async () => {
    expect(await listPermissions("release")).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.READ_CONTACTS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.USE_EXACT_ALARM",
      "android.permission.VIBRATE",
      "android.permission.WAKE_LOCK",
    ]);
  });

  test("a development build can reach Metro", async () => {
    expect(await listPermissions("debug")).toContain("android.permission.INTERNET");
  });

  test("requests the revocable alarm permission on Android 12 only", () => {
    expect(mainManifest.manifest["uses-permission"]).toContainEqual({
      $: {
        "android:name": "android.permission.SCHEDULE_EXACT_ALARM",
        "android:maxSdkVersion": "32",
      },
    });
  });

  test("allows the system backup", () => {
    expect(application.$["android:allowBackup"]).toBe("true");
  });

  test("handles the scheme of the widget's link", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(mainManifest)).toContain("rodi");
  });

  test.each(["icon", "color"])("sets the notification %s", (property) => {
    expect(application["meta-data"].map(({ $ }) => $["android:name"])).toContain(
      `expo.modules.notifications.default_notification_${property}`,
    );
  });

  test("names the app in Greek", () => {
    expect(readText(`${ANDROID_MAIN}/res/values-b+el/strings.xml`)).toContain(
      'name="app_name">"Ρόδι"',
    );
  });

  test("has a default for each Greek string, as the release lint requires", () => {
    const listNames = (directory) =>
      readText(`${ANDROID_MAIN}/res/${directory}/strings.xml`).match(/name="\w+"/g);
    expect(listNames("values")).toEqual(expect.arrayContaining(listNames("values-b+el")));
  });

  test.each([
    ["updatePeriodMillis", "1800000"],
    ["resizeMode", "horizontal|vertical"],
    ["previewImage", "@drawable/namedays_preview"],
  ])("the widget provider has %s %s", (attribute, expectedValue) => {
    expect(readText(`${ANDROID_MAIN}/res/xml/widgetprovider_namedays.xml`)).toContain(
      `android:${attribute}="${expectedValue}"`,
    );
  });

  test("bundles the widget's fonts", () => {
    expect(
      fs.readdirSync(path.join(projectDirectory, ANDROID_MAIN, "assets/fonts")).sort(),
    ).toEqual([
      "Commissioner_500Medium.ttf",
      "Commissioner_600SemiBold.ttf",
      "Commissioner_700Bold.ttf",
      "Ionicons.ttf",
    ]);
  });

  test("links the midnight alarm module", () => {
    expect(libraryManifestPaths).toContain(path.join(ALARM_MAIN, "AndroidManifest.xml"));
  });

  test("the midnight receiver addresses the generated widget provider", () => {
    const [provider] = application.receiver;
    expect(readText(`${ALARM_MAIN}/java/app/rodi/midnightalarm/MidnightReceiver.kt`)).toContain(
      `"\${context.packageName}${provider.$["android:name"]}"`,
    );
  });
});

describe("iOS", () => {
  const USAGE_KEYS = [
    "NSContactsUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
  ];

  function readInfoPlist() {
    return readText("ios/Rodi/Info.plist");
  }

  function readLocalizedValue(language, key) {
    return readText(`ios/Rodi/Supporting/${language}.lproj/InfoPlist.strings`).match(
      `${key} = "(.+)";`,
    )[1];
  }

  test("has no other usage description", () => {
    // A build phase of expo-dev-client removes the local network description from release builds.
    expect(
      readInfoPlist()
        .match(/\w+UsageDescription/g)
        .sort(),
    ).toEqual([...USAGE_KEYS, "NSLocalNetworkUsageDescription"].sort());
  });

  test.each(USAGE_KEYS)("has %s in Greek", (key) => {
    expect(readLocalizedValue("el", key)).toMatch(/^Το Ρόδι /);
  });

  test.each(USAGE_KEYS)("has %s in English, which is also the default", (key) => {
    expect(readInfoPlist()).toContain(`<string>${readLocalizedValue("en", key)}</string>`);
  });

  test("names the app in Greek", () => {
    expect(readLocalizedValue("el", "CFBundleDisplayName")).toBe("Ρόδι");
  });

  test("asks for an approximate location", () => {
    expect(readInfoPlist()).toMatch(/NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/);
  });

  test("includes the app's storage in the system backup", () => {
    expect(readInfoPlist()).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });

  test("has no background mode", () => {
    expect(readInfoPlist()).not.toContain("UIBackgroundModes");
  });

  test("has no push entitlement", () => {
    expect(readText("ios/Rodi/Rodi.entitlements")).not.toContain("aps-environment");
  });
});

const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

/** A feature imports `src/shared` and features in later layers only. */
const FEATURE_LAYERS = [
  ["today", "settings"],
  ["search", "reminders", "widget"],
  ["agenda", "backup"],
  ["birthdays"],
  ["greetings"],
  ["contacts"],
  ["calendar", "astronomy"],
];

const DEVICE_LIBRARIES = [
  "@react-native-async-storage/async-storage",
  "@react-native-community/datetimepicker",
  "expo-contacts",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-linking",
  "expo-localization",
  "expo-location",
  "expo-notifications",
  "expo-sharing",
];

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((feature) => ({
    target: `./src/features/${feature}`,
    from: "./src/features",
    except: [feature, ...FEATURE_LAYERS.slice(layerIndex + 1).flat()].map((name) => `./${name}`),
    message: "A feature imports only features in lower layers; see docs/architecture.md.",
  })),
);

const directoryZones = [
  { target: ["./src", "./index.js"], from: ["./dev", "./test", "./benchmark"] },
  { target: "./src/shared", from: ["./src/app", "./src/features", "./src/services"] },
  { target: "./src/features", from: ["./src/app", "./src/services"] },
  { target: "./src/services", from: ["./src/app", "./src/features"] },
];

module.exports = defineConfig([
  globalIgnores(["android/", "ios/", "build/", "**/dist/", "**/.expo/"]),
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...directoryZones, ...featureZones] }],
      // The default exports of dayjs, papaparse and fast-check are their documented interfaces.
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/services/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: DEVICE_LIBRARIES, message: "Call it through useServices()." }] },
      ],
    },
  },
  { ignores: ["src/**"], languageOptions: { globals: globals.node } },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);

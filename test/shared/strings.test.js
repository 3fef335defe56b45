import { getStrings, resolveLanguage } from "../../src/shared/i18n/strings";

function listKeyPaths(table, prefix = "") {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === "object"
      ? listKeyPaths(value, `${prefix}${key}.`)
      : `${prefix}${key}: ${typeof value}`,
  );
}

test("has the same keys in Greek and English", () => {
  expect(listKeyPaths(getStrings("el")).sort()).toEqual(listKeyPaths(getStrings("en")).sort());
});

test("prefers the language setting to the device language", () => {
  expect(resolveLanguage("en", ["el"])).toBe("en");
});

test("takes the first device language that the app has", () => {
  expect(resolveLanguage("system", ["de", "el", "en"])).toBe("el");
});

test("falls back to English", () => {
  expect(resolveLanguage("system", ["de", null])).toBe("en");
});

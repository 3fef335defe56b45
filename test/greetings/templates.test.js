import {
  createGreeting,
  fillTemplate,
  getTemplateError,
  getTemplateLabel,
  insertPlaceholder,
  listCelebrantTemplates,
} from "../../src/features/greetings/lib/templates";

test("fills every placeholder, in either language", () => {
  expect(fillTemplate("{name} {Όνομα} { ονομα }", "Νίκο")).toBe("Νίκο Νίκο Νίκο");
});

test("keeps replacement patterns in a name as text", () => {
  expect(fillTemplate("Hi {name}!", "$& $1")).toBe("Hi $& $1!");
});

test.each([
  ["Χρόνια πολλά, {όνομα}! Υγεία.", "Χρόνια πολλά! Υγεία."],
  ["Χρόνια πολλά {όνομα} μου!", "Χρόνια πολλά!"],
  ["{όνομα} μου χρόνια πολλά", "χρόνια πολλά"],
  ["{name}, enjoy!", "enjoy!"],
])("removes the address from %s without a name", (template, expected) => {
  expect(fillTemplate(template, "")).toBe(expected);
});

test.each([
  ["Χρόνια πολλά {name}", "Χρόνια πολλά Αντώνη"],
  ["Enjoy {όνομα}", "Enjoy Antoni"],
  ["🎉 {όνομα}", "🎉 Antoni"],
])("takes the alphabet from the wording of %s", (template, expected) => {
  expect(createGreeting(template, { displayName: "Antonis Karras" })).toBe(expected);
});

test("offers the templates of both occasions, each once", () => {
  const settings = { greetingTemplates: ["A", "B"], birthdayGreetingTemplates: ["C", "A"] };
  expect(listCelebrantTemplates(settings, { isBirthday: true, nameDay: {} }, "en")).toEqual([
    "C",
    "A",
    "B",
  ]);
});

test("labels a template with its opening words", () => {
  expect(getTemplateLabel("Χρόνια πολλά, {όνομα}! Υγεία.")).toBe("Χρόνια πολλά…");
});

test.each([
  ["empty", ""],
  ["tooLong", "a".repeat(501)],
  ["unknownPlaceholder", "Hi {nmae}"],
  [null, "Hi {name}"],
])("reports the error %s", (expected, template) => {
  expect(getTemplateError(template)).toBe(expected);
});

test.each([
  ["Hi", 2, 2, "Hi {name}"],
  ["Hi !", 3, 3, "Hi {name}!"],
  ["Hi you all", 3, 6, "Hi {name} all"],
  ["enjoy", 0, 0, "{name} enjoy"],
])("inserts the placeholder into %s from %i to %i", (text, start, end, expected) => {
  expect(insertPlaceholder(text, { start, end }, "{name}")).toBe(expected);
});

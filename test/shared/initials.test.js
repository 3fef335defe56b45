import { getInitials } from "../../src/shared/lib/initials";

test.each([
  ["Antonis Karras Junior", "AK"],
  ["Άννα Ήλια", "ΑΗ"],
  ["❤️ Κατερίνα", "Κ"],
  ["🍕", ""],
])("abbreviates %s as %j", (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});

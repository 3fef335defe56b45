import { createContactFingerprint } from "../../src/features/contacts/lib/contactFingerprint";
import { resolveContact } from "../../src/features/contacts/lib/resolveContact";
import { createPerson } from "./createPerson";

const MOBILE = "690 000 0001";
const OTHER_MOBILE = "690 000 0002";
const LANDLINE = "210 000 0001";

function getFingerprint(displayName, ...numbers) {
  return createContactFingerprint(createPerson(1, displayName, ...numbers));
}

describe("createContactFingerprint", () => {
  test.each([
    ["+30 690 000 0001", "6900000001"],
    ["0030 690-000-0001", "(690) 000 0001"],
    ["+357 99 000001", "99000001"],
    ["+49 171 0000001", "0171 0000001"],
  ])("treats %s as %s", (number, nationalNumber) => {
    expect(getFingerprint("Μαρία", number)).toBe(getFingerprint("Μαρία", nationalNumber));
  });

  test("ignores the case, accents and word order of the name", () => {
    expect(getFingerprint("ΠΑΠΠΑ, ΜΑΡΙΑ")).toBe(getFingerprint("Μαρία Παππά"));
  });

  test("ignores the order of the numbers", () => {
    expect(getFingerprint("Μαρία", MOBILE, LANDLINE)).toBe(
      getFingerprint("Μαρία", LANDLINE, MOBILE),
    );
  });

  test("has at most 39 characters", () => {
    const numbers = Array.from({ length: 30 }, (_, index) => `69000001${index}`);
    expect(getFingerprint("Μαρία ".repeat(100), ...numbers).length).toBeLessThanOrEqual(39);
  });
});

describe("resolveContact for Μαρία, stored as id 7 with a mobile and a landline", () => {
  const record = { contactId: "7", contactFingerprint: getFingerprint("Μαρία", MOBILE, LANDLINE) };
  const movedPerson = createPerson(91, "Μαρία", MOBILE, LANDLINE);

  test.each([
    ["a rename", createPerson(7, "Μαμά", MOBILE, LANDLINE)],
    ["a new number", createPerson(7, "Μαρία", OTHER_MOBILE)],
    ["a new id", movedPerson],
    ["a new id and one changed number", createPerson(91, "Μαρία", MOBILE, OTHER_MOBILE)],
  ])("finds her after %s", (_change, contact) => {
    expect(resolveContact(record, [contact])).toBe(contact);
  });

  test.each([
    ["nothing", createPerson(7, "Νίκος", OTHER_MOBILE)],
    ["her name", createPerson(7, "Μαρία", OTHER_MOBILE)],
    ["her landline", createPerson(7, "Νίκος", LANDLINE)],
    ["her name and landline", createPerson(7, "Μαρία", OTHER_MOBILE, LANDLINE)],
  ])("prefers her to a new id 7 that shares %s", (_sharedPart, newContact) => {
    expect(resolveContact(record, [newContact, movedPerson])).toBe(movedPerson);
  });

  test.each([
    ["only her id", [createPerson(7, "Νίκος", OTHER_MOBILE)]],
    ["only her name", [createPerson(8, "Μαρία", OTHER_MOBILE)]],
    ["only her landline", [createPerson(8, "Νίκος", LANDLINE)]],
    ["equal evidence", [createPerson(8, "Μαρία", MOBILE), createPerson(9, "Μαρία", LANDLINE)]],
  ])("finds nobody among contacts with %s", (_evidence, contacts) => {
    expect(resolveContact(record, contacts)).toBeUndefined();
  });

  test("finds her by the fingerprint when the record has no id", () => {
    expect(resolveContact({ ...record, contactId: null }, [movedPerson])).toBe(movedPerson);
  });
});

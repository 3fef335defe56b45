import {
  isActiveLink,
  createAutomaticLink,
  mergeContactLinks,
} from "../../src/features/contacts/lib/contactLinks";
import { listNameDays } from "../../src/features/calendar/lib/nameDays";
import { bindRecords } from "../../src/features/contacts/lib/linkRecords";
import {
  isValidContactLink,
  MAX_LINK_COUNT,
  storedContactLinks,
  updateContactLinks,
} from "../../src/features/contacts/lib/linkStorage";
import { readCachedLinks, writeCachedLinks } from "../../src/features/contacts/lib/matchCache";
import { readContactLinks } from "../../src/features/contacts/lib/readContactLinks";
import { addFailureControl } from "../fakes/failureControl";
import { createFakeContacts } from "../fakes/fakeContacts";
import { createFakeStorage } from "../fakes/fakeStorage";
import version1Links from "../fixtures/contactLinksVersion1.json";
import { createPerson } from "./createPerson";

const [MOTHER_RECORD] = version1Links.value;
const MOTHER = createPerson(7, "Μαμά", "690 000 0007");

function createServices(contactsPermission) {
  const storedEntries = { contactLinks: JSON.stringify(version1Links) };
  return {
    contacts: addFailureControl(createFakeContacts({ contactsPermission })),
    storage: addFailureControl(createFakeStorage({ storedEntries })),
  };
}

function saveChanges(storage, contacts, changes) {
  return updateContactLinks(storage, { contacts, changes, updatedAt: "2027-02-01T08:00:00.000Z" });
}

/** Returns contacts with ids as long as those of iOS, and long Greek names. */
function createLargeContacts(count) {
  return Array.from({ length: count }, (_, index) =>
    createPerson(
      `${String(index).padStart(36, "0")}:ABPerson`,
      "Ω".repeat(200),
      "1",
      "2",
      "3",
      "4",
    ),
  );
}

describe("format version 1", () => {
  test("lists the ignored contact, whose birthday the widget must leave out", async () => {
    const links = await readContactLinks(createServices());
    expect(links.filter((link) => link.ignored)).toHaveLength(1);
  });

  test("gives the chosen feasts, without the ignored contact", async () => {
    expect((await readContactLinks(createServices())).filter(isActiveLink)).toEqual([
      {
        contactId: "7",
        displayName: "Μαμά",
        nameDayId: "maria.dormition",
        extraNameDayIds: ["maria.entry-of-the-theotokos"],
        matchedName: null,
        source: "manual",
        ignored: false,
        isFavorite: true,
      },
    ]);
  });

  test("has fingerprints that still find a person under another id", () => {
    const [record] = bindRecords(version1Links.value, [{ ...MOTHER, id: "91" }]);
    expect(record).toEqual({ ...MOTHER_RECORD, contactId: "91" });
  });
});

test("reads no link without permission", async () => {
  expect(await readContactLinks(createServices("denied"))).toEqual([]);
});

test.each([
  { contactId: 7 },
  { extraNameDayIds: [null] },
  { ignored: "no" },
  { displayName: null },
])("rejects a record with %j", (fields) => {
  expect(isValidContactLink({ ...MOTHER_RECORD, ...fields })).toBe(false);
});

test("falls back to the automatic feast when the data no longer has the chosen one", () => {
  const automaticLink = createAutomaticLink("7", "Μαρία", { nameDayId: "maria.dormition" });
  const record = { ...MOTHER_RECORD, nameDayId: "maria.removed", extraNameDayIds: ["removed"] };
  expect(mergeContactLinks([automaticLink], [record])).toEqual([
    { ...automaticLink, isFavorite: true },
  ]);
});

test("sorts a manual link among the cached ones", () => {
  const cachedLinks = [createAutomaticLink("1", "Άννα"), createAutomaticLink("2", "Zoe")];
  const links = mergeContactLinks(cachedLinks, [MOTHER_RECORD]);
  expect(links.map(({ displayName }) => displayName)).toEqual(["Άννα", "Μαμά", "Zoe"]);
});

test("removes a record once it holds no choice", async () => {
  const plumber = createPerson(8, "Υδραυλικός Σπύρος");
  expect(await saveChanges(createServices().storage, [plumber], { ignored: false })).toEqual([
    MOTHER_RECORD,
  ]);
});

test("reads back the largest number of links", async () => {
  const { storage } = createServices();
  const contacts = createLargeContacts(MAX_LINK_COUNT - version1Links.value.length);
  await saveChanges(storage, contacts, { nameDayId: "maria.entry-of-the-theotokos" });
  expect(await storedContactLinks.read(storage)).toHaveLength(MAX_LINK_COUNT);
});

test("refuses a change that exceeds the largest number of links", async () => {
  const { storage } = createServices();
  await expect(
    saveChanges(storage, createLargeContacts(MAX_LINK_COUNT), { ignored: true }),
  ).rejects.toThrow(RangeError);
  expect(await storedContactLinks.read(storage)).toEqual(version1Links.value);
});

describe("match cache", () => {
  test("reads back 10,000 contacts with long ids and names", async () => {
    const { storage } = createServices();
    const nameDays = listNameDays().filter((nameDay) => nameDay.isPrimary);
    const links = createLargeContacts(10_000).map(({ id, displayName }, index) => {
      const nameDay = nameDays[index % nameDays.length];
      return createAutomaticLink(id, displayName, {
        nameDayId: nameDay.id,
        matchedName: nameDay.names[0],
      });
    });
    await writeCachedLinks(storage, links);
    expect(await readCachedLinks(storage)).toHaveLength(10_000);
  });

  test("drops a feast that the data no longer has", async () => {
    const { storage } = createServices();
    const match = { nameDayId: "maria.removed", matchedName: "Μαρία" };
    await writeCachedLinks(storage, [createAutomaticLink("1", "Μαρία", match)]);
    expect(await readCachedLinks(storage)).toMatchObject([{ nameDayId: null }]);
  });
});

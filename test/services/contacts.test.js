import { Contact, getPermissionsAsync } from "expo-contacts";
import { Platform } from "react-native";

import { contacts } from "../../src/services/contacts";

jest.mock("expo-contacts", () => ({
  ContactField: jest.requireActual("../../node_modules/expo-contacts/src/types/Contact.props")
    .ContactField,
  Contact: { getAllDetails: jest.fn(), getCount: jest.fn(), presentAccessPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
}));

const EMPTY_DETAILS = {
  id: "1",
  fullName: null,
  givenName: null,
  middleName: null,
  familyName: null,
  phones: null,
  thumbnail: null,
};

function listContactsWith(details) {
  Contact.getAllDetails.mockResolvedValue([{ ...EMPTY_DETAILS, ...details }]);
  return contacts.listContacts();
}

test("reads names, numbers and photos, and no dates", async () => {
  await listContactsWith({});
  expect(Contact.getAllDetails).toHaveBeenLastCalledWith([
    "fullName",
    "givenName",
    "middleName",
    "familyName",
    "phones",
    "thumbnail",
  ]);
});

test("leaves out a contact without a name", async () => {
  expect(await listContactsWith({})).toEqual([]);
});

test("keeps a middle name with the given name", async () => {
  const [contact] = await listContactsWith({ givenName: "Θεία", middleName: "Μαρία" });
  expect(contact.givenName).toBe("Θεία Μαρία");
});

test("leaves out a phone entry without a number", async () => {
  const phones = [{ number: null }, { number: "210 000 0001", label: "home" }];
  const [contact] = await listContactsWith({ givenName: "Maria", phones });
  expect(contact.phoneNumbers).toEqual([{ number: "210 000 0001", label: "home" }]);
});

test.each([
  [{ status: "granted", canAskAgain: true }, "granted"],
  [{ status: "granted", canAskAgain: true, accessPrivileges: "limited" }, "limited"],
  [{ status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: true }, "denied"],
  [{ status: "denied", canAskAgain: false }, "blocked"],
])("reports the permission %j as %s", async (response, expectedStatus) => {
  getPermissionsAsync.mockResolvedValue(response);
  expect(await contacts.getPermission()).toBe(expectedStatus);
});

test("presents the system's access picker", async () => {
  await contacts.presentAccessPicker();
  expect(Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
});

describe("birthdays on iOS", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "ios");
    Contact.getAllDetails.mockResolvedValue([
      { id: "A", birthday: { day: 5, month: 3, year: 1604 } },
      { id: "B", birthday: { day: 6, month: 12 } },
      { id: "C", birthday: null },
    ]);
  });

  test("reads only the birthday field", async () => {
    await contacts.listBirthdays();
    expect(Contact.getAllDetails).toHaveBeenLastCalledWith(["birthday"]);
  });

  test("lists each birthday with its stored year or null", async () => {
    expect(await contacts.listBirthdays()).toEqual([
      { contactId: "A", day: 5, month: 3, year: 1604 },
      { contactId: "B", day: 6, month: 12, year: null },
    ]);
  });
});

describe("birthdays on Android", () => {
  const birthday = { label: "birthday", date: { day: 5, month: 3, year: 1990 } };

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  test("takes the date that is labelled as a birthday", async () => {
    const anniversary = { label: "anniversary", date: { day: 1, month: 1 } };
    Contact.getAllDetails.mockResolvedValue([
      { id: "1", dates: [anniversary, birthday] },
      { id: "2", dates: null },
    ]);
    expect(await contacts.listBirthdays()).toEqual([{ contactId: "1", ...birthday.date }]);
  });

  test("loses only the contact with a malformed date", async () => {
    const ids = ["1", "2", "malformed", "4", "5"];
    Contact.getCount.mockResolvedValue(ids.length);
    Contact.getAllDetails.mockImplementation(async (_fields, range) => {
      const rangeIds = range ? ids.slice(range.offset, range.offset + range.limit) : ids;
      if (rangeIds.includes("malformed")) {
        throw new Error("java.lang.IllegalArgumentException: Invalid date format.");
      }
      return rangeIds.map((id) => ({ id, dates: [birthday] }));
    });
    const birthdays = await contacts.listBirthdays();
    expect(birthdays.map(({ contactId }) => contactId)).toEqual(["1", "2", "4", "5"]);
  });

  test("rejects on any other failure", async () => {
    Contact.getAllDetails.mockRejectedValue(new Error("Missing READ_CONTACTS permission"));
    await expect(contacts.listBirthdays()).rejects.toThrow("READ_CONTACTS");
  });
});

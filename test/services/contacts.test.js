import { Contact, getPermissionsAsync } from "expo-contacts";

import { contacts } from "../../src/services/contacts";

jest.mock("expo-contacts", () => ({
  ContactField: jest.requireActual("../../node_modules/expo-contacts/src/types/Contact.props")
    .ContactField,
  Contact: { getAllDetails: jest.fn() },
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

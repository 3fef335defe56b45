import { screen } from "@testing-library/react-native";

import { createContact, createContacts } from "../fakes/fakeContacts";
import { pressButton, pressControl, typeText } from "../helpers/actions";
import { pickFirstNameDay, renderContactsMatching } from "./helpers";

const contacts = createContacts(["Μαρία", "Τάκης", "Κουμπάρος", "Giorgos P."]);

function renderScreen(options) {
  return renderContactsMatching({ contacts, ...options });
}

function listVisibleNames() {
  return contacts.map(({ displayName }) => displayName).filter((name) => screen.queryByText(name));
}

/** Also finds a row that an open sheet covers. */
function getRow(label) {
  return screen.getByLabelText(label, { includeHiddenElements: true });
}

async function ignoreContacts(...names) {
  await pressButton("Select contacts");
  for (const name of names) {
    await pressControl("checkbox", new RegExp(name));
  }
  await pressButton("Ignore");
}

describe("list", () => {
  beforeEach(() => renderScreen());

  test("finds a Greek name typed in Latin letters", async () => {
    await pressButton("Search contacts");
    await typeText("Search contacts", "koump");
    expect(listVisibleNames()).toEqual(["Κουμπάρος"]);
  });

  test.each([
    ["To review 1", "Τάκης"],
    ["No name day 1", "Κουμπάρος"],
  ])('filters by "%s"', async (filterLabel, expectedName) => {
    await pressButton(filterLabel);
    expect(listVisibleNames()).toEqual([expectedName]);
  });

  test("links a candidate in one tap", async () => {
    await pressButton("Τάκης: Dimitris");
    expect(getRow("Τάκης, Dimitris · 26 Oct · your choice")).toBeOnTheScreen();
  });

  test("undoes a candidate", async () => {
    await pressButton("Τάκης: Dimitris");
    await pressButton("Undo");
    expect(getRow("Τάκης, What is it short for?")).toBeOnTheScreen();
  });

  test("ignores several contacts at once", async () => {
    await ignoreContacts("Μαρία", "Κουμπάρος");
    await pressButton("Ignored 2");
    expect(listVisibleNames()).toEqual(["Μαρία", "Κουμπάρος"]);
  });

  test("restores every contact of the ignored filter", async () => {
    await ignoreContacts("Μαρία", "Κουμπάρος");
    await pressButton("Ignored 2");
    await pressButton("Select contacts");
    await pressButton("Select all");
    await pressButton("Show again");
    expect(screen.getByText("No ignored contacts")).toBeOnTheScreen();
  });

  test("leaves selection mode before the screen on Back", async () => {
    await pressButton("Select contacts");
    await pressButton("Back");
    expect(screen.getByRole("button", { name: "Select contacts" })).toBeOnTheScreen();
  });
});

describe("link sheet", () => {
  beforeEach(async () => {
    await renderScreen();
    await pressButton(/^Μαρία,/);
  });

  test("adds a feast of another name", async () => {
    await pressButton("Add a name day");
    await pickFirstNameDay("Eleni");
    expect(getRow("Μαρία, Maria, Eleni · 15 Aug, 21 May · your choice")).toBeOnTheScreen();
  });

  test("goes back to the automatic feast", async () => {
    await pressControl("checkbox", /21 Nov/);
    await pressButton("Back to automatic");
    expect(getRow("Μαρία, Maria · 15 Aug")).toBeOnTheScreen();
  });

  test("keeps the feast automatic for a favourite", async () => {
    await pressControl("switch", "Favourite");
    expect(screen.getByRole("switch", { name: "Favourite" })).toBeChecked();
    expect(getRow("Μαρία, Maria · 15 Aug")).toBeOnTheScreen();
  });

  test("explains that the only feast cannot be unchecked", async () => {
    await pressControl("checkbox", /15 Aug/);
    expect(screen.getByText(/Tick another name day first/)).toBeOnTheScreen();
  });
});

describe("states", () => {
  test.each(["undetermined", "denied"])(
    "lists contacts once %s access is granted",
    async (contactsPermission) => {
      await renderScreen({ contactsPermission });
      expect(listVisibleNames()).toEqual([]);
      await pressButton("Allow contacts");
      expect(listVisibleNames()).toHaveLength(4);
    },
  );

  test("opens the system settings when access is blocked", async () => {
    const { linking } = await renderScreen({ contactsPermission: "blocked" });
    await pressButton("Open settings");
    expect(linking.getSystemSettingsOpenCount()).toBe(1);
  });

  test("lists the contacts that are added to limited access", async () => {
    await renderScreen({
      contactsPermission: "limited",
      unsharedContacts: [createContact(9, "Zoe")],
    });
    await pressButton(/Share more contacts/);
    expect(screen.getByText("Zoe")).toBeOnTheScreen();
  });

  test("says that there are no contacts", async () => {
    await renderScreen({ contacts: [] });
    expect(screen.getByText("No contacts yet")).toBeOnTheScreen();
  });

  test("retries a failed read", async () => {
    const services = await renderScreen({ failingServices: ["contacts"] });
    services.contacts.stopFailing();
    await pressButton("Try again");
    expect(listVisibleNames()).toHaveLength(4);
  });

  test("reports a failed save", async () => {
    const { storage } = await renderScreen();
    storage.startFailing(["setItem"]);
    await pressButton("Τάκης: Dimitris");
    expect(screen.getByText("Your change wasn’t saved. Try again.")).toBeOnTheScreen();
  });
});

test("assigns only one contact on a double tap", async () => {
  await renderScreen({ contacts: createContacts(["Τάκης Α", "Τάκης Β"]) });
  await pressButton("Τάκης Α: Dimitris");
  await pressButton("Τάκης Β: Dimitris");
  expect(getRow("Τάκης Β, What is it short for?")).toBeOnTheScreen();
});

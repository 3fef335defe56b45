import AsyncStorage from "@react-native-async-storage/async-storage";

import { storage } from "../../src/services/storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

test("reads back a stored text", async () => {
  await storage.setItem("name", "Ελένη");
  expect(await storage.getItem("name")).toBe("Ελένη");
});

test("writes several keys in one native call", async () => {
  const entries = Object.entries({ first: "1", second: "2" });
  await storage.setItems(entries);
  expect(AsyncStorage.multiSet).toHaveBeenLastCalledWith(entries);
});

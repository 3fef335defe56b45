import { impactAsync } from "expo-haptics";

import { haptics } from "../../src/services/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
}));

test("confirms with a light impact", async () => {
  await haptics.playConfirmation();
  expect(impactAsync).toHaveBeenCalledWith("light");
});

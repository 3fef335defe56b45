import { Share } from "react-native";

import { sharing } from "../../src/services/sharing";

test("shares text as the message", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  expect(await sharing.shareText("Χρόνια πολλά")).toEqual({ isCancelled: false });
  expect(Share.share).toHaveBeenCalledWith({ message: "Χρόνια πολλά" });
});

test("reports a dismissed share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  expect(await sharing.shareText("Χρόνια πολλά")).toEqual({ isCancelled: true });
});

/** With `shareResult: "cancelled"` the user closes the share sheet, which only iOS reports. */
export function createFakeSharing({ platform, shareResult = "shared", onActivity }) {
  const sharedTexts = [];
  return {
    asyncMethods: {
      shareText(message) {
        if (typeof message !== "string") {
          throw new TypeError(`message must be a string, received ${typeof message}`);
        }
        sharedTexts.push(message);
        onActivity(`Share: ${message}`);
        return { isCancelled: platform === "ios" && shareResult === "cancelled" };
      },
    },
    members: { getSharedTexts: () => sharedTexts },
  };
}

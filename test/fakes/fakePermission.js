import { hasAccess } from "../../src/shared/lib/permissions";

/** A system permission. `promptResult` is the status that the user's answer to a prompt gives. */
export function createFakePermission(initialStatus, promptResult = "granted") {
  let status = initialStatus;
  let promptCount = 0;
  return {
    asyncMethods: {
      getPermission: () => status,
      requestPermission() {
        if (status === "undetermined" || status === "denied") {
          promptCount += 1;
          status = promptResult;
        }
        return status;
      },
    },
    members: {
      setPermission(nextStatus) {
        status = nextStatus;
      },
      getPromptCount: () => promptCount,
    },
    assertAccess() {
      if (!hasAccess(status)) {
        throw new Error(`permission is required, status is "${status}"`);
      }
    },
  };
}

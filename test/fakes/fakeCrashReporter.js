import { createCrashReporter } from "../../src/services/crashReporter/createCrashReporter";

/** Records each call, and keeps the real log on the fake storage. */
export function createFakeCrashReporter({ storage, clock }) {
  const crashReporter = createCrashReporter({ storage, clock });
  const reportedErrors = [];
  return {
    ...crashReporter,
    report(error) {
      reportedErrors.push(error);
      return crashReporter.report(error);
    },
    getReportedErrors: () => reportedErrors,
  };
}

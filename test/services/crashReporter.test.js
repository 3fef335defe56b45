import { createCrashReporter } from "../../src/services/crashReporter/createCrashReporter";
import { reportUncaughtErrors } from "../../src/services/crashReporter/reportUncaughtErrors";
import { createFakeServices } from "../fakes/createFakeServices";

function createEnabledReporter(options) {
  const crashReporter = createCrashReporter(
    createFakeServices({ now: new Date("2027-01-09T08:00:00Z"), ...options }),
  );
  crashReporter.setEnabled(true);
  return crashReporter;
}

async function logError(error) {
  const crashReporter = createEnabledReporter();
  await crashReporter.report(error);
  const [entry] = await crashReporter.listEntries();
  return entry;
}

test("logs nothing by default", async () => {
  const crashReporter = createCrashReporter(createFakeServices());
  await crashReporter.report(new Error("failure"));
  expect(await crashReporter.listEntries()).toEqual([]);
});

test("logs the time, type, code and frames of a Hermes error", async () => {
  const error = Object.assign(new TypeError("failure"), {
    code: "ERR_CONTACTS",
    stack: "TypeError: failure\n    at render (address at /data/app/index.bundle:1:52)",
  });
  expect(await logError(error)).toEqual({
    time: "2027-01-09T08:00:00.000Z",
    errorType: "TypeError",
    code: "ERR_CONTACTS",
    stackFrames: ["render (1:52)"],
  });
});

test.each([
  ["a message", new Error("cannot open sms:6900000001 for Eleni")],
  ["a message that resembles a frame", new Error("row\n    at Eleni (tel:6900000001:1)")],
  ["a code", Object.assign(new Error("failure"), { code: "Eleni 6900000001" })],
  ["a thrown string", "Eleni 6900000001"],
])("logs no name or number from %s", async (_source, error) => {
  expect(JSON.stringify(await logError(error))).not.toMatch(/Eleni|6900000001/);
});

test("keeps at most 50 entries", async () => {
  const crashReporter = createEnabledReporter();
  await Promise.all(Array.from({ length: 60 }, () => crashReporter.report(new Error("failure"))));
  expect(await crashReporter.listEntries()).toHaveLength(50);
});

test("does not reject when the storage fails", async () => {
  const crashReporter = createEnabledReporter({ failingServices: ["storage"] });
  expect(await crashReporter.report(new Error("failure"))).toBe(false);
});

test("logs an uncaught error before the default handler ends the app", async () => {
  const crashReporter = createEnabledReporter();
  const entriesAtExit = new Promise((resolve) => {
    ErrorUtils.setGlobalHandler(() => resolve(crashReporter.listEntries()));
  });
  reportUncaughtErrors(crashReporter);
  ErrorUtils.reportFatalError(new RangeError("failure"));
  expect(await entriesAtExit).toMatchObject([{ errorType: "RangeError" }]);
});

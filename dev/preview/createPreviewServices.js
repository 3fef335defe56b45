import { getInstant, getLocalDateTime } from "../../src/shared/lib/timeZone";
import { createFakeServices } from "../../test/fakes/createFakeServices";
import { SCENARIOS } from "../scenarios";
import { recordActivity } from "./activityStore";
import { chooseFile, downloadFile } from "./browserFiles";

const SERVICES_WITH_PERMISSION = ["contacts", "location", "notifications"];

/** Keeps a scenario's storage and permissions across reloads. */
function createSavedOptions(scenarioName) {
  const key = `rodi-preview:${scenarioName}`;
  const read = () => JSON.parse(localStorage.getItem(key));
  return {
    read,
    save: (changes) => localStorage.setItem(key, JSON.stringify({ ...read(), ...changes })),
  };
}

/** `parameters` are those of the URL; docs/development.md lists them. */
export function createPreviewServices(parameters) {
  const {
    scenario = "default",
    date,
    time = "09:00",
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    language = navigator.language.slice(0, 2),
    failing,
    // The Expo server reserves the parameter `platform`.
    os = "android",
    ...fakeOptions
  } = parameters;
  if (!(scenario in SCENARIOS)) {
    throw new RangeError(`scenario must be one of ${Object.keys(SCENARIOS)}, received ${scenario}`);
  }

  const now = date ? getInstant(date, time, timeZone) : new Date();
  const savedOptions = createSavedOptions(scenario);
  const services = createFakeServices({
    ...SCENARIOS[scenario](getLocalDateTime(now, timeZone).date),
    ...savedOptions.read(),
    ...fakeOptions,
    ...(failing && { failingServices: failing.split(",") }),
    platform: os,
    now,
    timeZone,
    language,
    chooseFile,
    onFileOutput: downloadFile,
    onActivity: recordActivity,
    onStorageChange: (storedEntries) => savedOptions.save({ storedEntries }),
  });

  for (const name of SERVICES_WITH_PERMISSION) {
    const { requestPermission } = services[name];
    services[name].requestPermission = async (...requestParameters) => {
      const status = await requestPermission(...requestParameters);
      savedOptions.save({ [`${name}Permission`]: status });
      return status;
    };
  }
  return services;
}

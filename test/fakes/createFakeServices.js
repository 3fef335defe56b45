import { addFailureControl } from "./failureControl";
import { createFakeClock } from "./fakeClock";
import { createFakeContacts } from "./fakeContacts";
import { createFakeCrashReporter } from "./fakeCrashReporter";
import { createFakeFiles } from "./fakeFiles";
import { createFakeLinking } from "./fakeLinking";
import { createFakeLocation } from "./fakeLocation";
import { createFakeNotifications } from "./fakeNotifications";
import { createFakeSharing } from "./fakeSharing";
import { createFakeStorage } from "./fakeStorage";
import FakeTimePicker from "./FakeTimePicker";
import { createFakeWidgets } from "./fakeWidgets";

const DEFAULT_OPTIONS = {
  platform: "android",
  timeZone: "Europe/Athens",
  language: "en",
  failingServices: [],
  onActivity: () => {},
};

/**
 * Returns the same services as `createDeviceServices`, each with extra methods for tests.
 * Every fake receives all `options` and documents those that it reads. `onActivity(text)`
 * reports an effect outside the app, such as a call.
 */
export function createFakeServices(overrides) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const clock = createFakeClock(options);
  const storage = addFailureControl(createFakeStorage(options));
  const services = {
    clock,
    contacts: addFailureControl(createFakeContacts(options)),
    crashReporter: createFakeCrashReporter({ storage, clock }),
    files: addFailureControl(createFakeFiles(options)),
    haptics: { playConfirmation: async () => {} },
    linking: addFailureControl(createFakeLinking(options)),
    locale: { listLanguageCodes: () => [options.language] },
    location: addFailureControl(createFakeLocation(options)),
    notifications: addFailureControl(createFakeNotifications({ ...options, clock })),
    sharing: addFailureControl(createFakeSharing(options)),
    storage,
    TimePicker: FakeTimePicker,
    widgets: addFailureControl(createFakeWidgets({ ...options, clock })),
  };
  options.failingServices.forEach((name) => services[name].startFailing());
  return services;
}

import { createReminderScheduler } from "../../src/features/reminders/lib/createReminderScheduler";
import { getInstant } from "../../src/shared/lib/timeZone";
import { addFailureControl } from "../fakes/failureControl";
import { createFakeClock } from "../fakes/fakeClock";
import { createFakeNotifications } from "../fakes/fakeNotifications";
import { createFakeStorage } from "../fakes/fakeStorage";

/** The scheduler on fakes, without React, at 09:00 on 9 January 2027 in Athens. Needs fake timers. */
export function createSimulatedPhone(platform = "android") {
  const timeZone = "Europe/Athens";
  const clock = createFakeClock({ now: getInstant("2027-01-09", "09:00", timeZone), timeZone });
  const services = {
    clock,
    crashReporter: { report: jest.fn() },
    notifications: addFailureControl(
      createFakeNotifications({ platform, clock, onActivity: () => {} }),
    ),
    storage: addFailureControl(createFakeStorage({})),
  };
  let scheduler;

  function rescheduleReminders(inputs) {
    return scheduler.rescheduleReminders({ language: "en", ...inputs });
  }

  return {
    ...services,
    rescheduleReminders,
    launchApp(inputs) {
      scheduler = createReminderScheduler(services);
      return rescheduleReminders(inputs);
    },
    advanceTo(date, time) {
      jest.advanceTimersByTime(getInstant(date, time, clock.getTimeZone()) - clock.getNow());
    },
    /** Returns the local `YYYY-MM-DD HH:mm` of each delivery. */
    listDeliveryTimes: () =>
      services.notifications.listDelivered().map(({ date, time }) => `${date} ${time}`),
  };
}

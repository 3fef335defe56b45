import { createFakeClock } from "../fakes/fakeClock";
import { createFakeNotifications } from "../fakes/fakeNotifications";

const TIME_ZONE = "Europe/Athens";

function scheduleHourly(platform, count, onActivity = () => {}) {
  const clock = createFakeClock({ timeZone: TIME_ZONE });
  const { asyncMethods } = createFakeNotifications({ platform, clock, onActivity });
  asyncMethods.createChannel("Reminders");
  for (let hour = 1; hour <= count; hour += 1) {
    const fireAt = new Date(clock.getNow().getTime() + hour * 3_600_000);
    asyncMethods.scheduleNotification({
      id: `hour-${hour}`,
      title: "Title",
      body: "Body",
      fireAt,
      timeZone: TIME_ZONE,
    });
  }
  return asyncMethods.listPendingIds();
}

beforeEach(() => jest.useFakeTimers());

test("rejects the 500th alarm on android", () => {
  expect(() => scheduleHourly("android", 500)).toThrow("at most 499 alarms");
});

test("keeps the last 64 scheduled on ios, not the soonest", () => {
  expect(scheduleHourly("ios", 65)[0]).toBe("hour-2");
});

test("reports a whole run as one background activity", () => {
  const onActivity = jest.fn();
  scheduleHourly("android", 20, onActivity);
  jest.advanceTimersByTime(1000);
  expect(onActivity.mock.calls).toEqual([
    [expect.stringContaining("Scheduled notifications: 20"), { isBackground: true }],
  ]);
});

import { getInstant, getLocalDateTime } from "../../src/shared/lib/timeZone";

const ANDROID_ALARM_LIMIT = 499;
const IOS_PENDING_LIMIT = 64;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * The pending notifications of the system. `onDue(notification, instant)` follows a timer, or the
 * next call after `clock` was set forward.
 */
export function createFakeNotificationQueue({ platform, clock, onDue }) {
  const entriesById = new Map();
  let deliveryDelayMs = 0;
  let timer;

  /** An iOS trigger follows the local time; an Android alarm keeps its instant. */
  function getDueTimestamp({ fireAt, date, time, timeZone }) {
    const hasMoved = platform === "ios" && timeZone !== clock.getTimeZone();
    const instant = hasMoved ? getInstant(date, time, clock.getTimeZone()) : fireAt;
    return instant.getTime() + deliveryDelayMs;
  }

  function listEntries() {
    return [...entriesById.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  function startTimer(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(deliverDueEntries, Math.min(delayMs, MAX_TIMEOUT_MS));
  }

  function deliverDueEntries() {
    for (const entry of listEntries().filter(({ isArmed }) => isArmed)) {
      const dueTimestamp = getDueTimestamp(entry);
      if (dueTimestamp > clock.getNow()) {
        startTimer(dueTimestamp - clock.getNow());
        return;
      }
      entriesById.delete(entry.id);
      onDue(entry, new Date(dueTimestamp));
    }
  }

  return {
    deliverDueEntries,
    listEntries,
    addEntry({ id, title, body, fireAt, timeZone }) {
      if (!(fireAt > clock.getNow())) {
        throw new RangeError(`fireAt of "${id}" must be in the future, received ${fireAt}`);
      }
      entriesById.delete(id);
      if (platform === "android" && entriesById.size === ANDROID_ALARM_LIMIT) {
        throw new RangeError(`at most ${ANDROID_ALARM_LIMIT} alarms may be pending`);
      }
      if (platform === "ios" && entriesById.size === IOS_PENDING_LIMIT) {
        const [oldestId] = entriesById.keys();
        entriesById.delete(oldestId);
      }
      const { date, time } = getLocalDateTime(fireAt, timeZone);
      entriesById.set(id, { id, title, body, fireAt, date, time, timeZone, isArmed: true });
      startTimer(0);
    },
    removeEntry: (id) => entriesById.delete(id),
    disarmEntries() {
      for (const entry of entriesById.values()) {
        entry.isArmed = false;
      }
    },
    setDeliveryDelay(delayMs) {
      deliveryDelayMs = delayMs;
    },
  };
}

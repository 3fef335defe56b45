import { getStrings } from "../../../shared/i18n/strings";

/** Creates or renames the Android channel, which a permission prompt and a notification need. */
export function createReminderChannel(notifications, language) {
  return notifications.createChannel(getStrings(language).reminders.notification.channelName);
}

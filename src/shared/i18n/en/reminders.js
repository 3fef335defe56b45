import { pluralize } from "../pluralize";

export default {
  notification: {
    channelName: "Name days and birthdays",
    title: (count, relativeDate) =>
      count === 1 ? `Celebrating ${relativeDate}` : `${count} people celebrate ${relativeDate}`,
    namesTitle: "Today’s names",
    occasions: { nameDay: "name day", birthday: "birthday", both: "name day and birthday" },
    andMore: (count) => `and ${count} more`,
    renewalTitle: "Open Rodi to keep your reminders",
    renewalBody: "One tap is enough to set up the next ones.",
    testTitle: "Notifications work",
    testBody: "This is how Rodi will tell you who celebrates.",
  },
  today: "Today",
  tomorrow: "Tomorrow",
  prompt: {
    title: "Never miss a celebration",
    message: (time) => `One notification at ${time}, only when someone you know celebrates.`,
    action: "Remind me",
  },
  title: "Reminder",
  dailyReminder: "Daily reminder",
  time: "Time",
  timePickerTitle: "Reminder time",
  daysAhead: "Days ahead",
  dayCount: (count) => (count === 0 ? "None" : pluralize(count, "day", "days")),
  dailyNames: "Names of the day",
  dailyNamesDescription: "When nobody you know celebrates",
  nextReminder: "Next reminder",
  noNextReminder: "None yet. Add a birthday or link a contact.",
  sendTest: "Send a test notification",
  testSent: "Sent. Look in your notifications.",
  testFailed: "The notification wasn’t sent. Try again.",
  permissionDenied: "Notifications are off for Rodi, so reminders can’t reach you.",
  permissionFailed: "Notifications weren’t turned on. Try again.",
  schedulingFailed: "Your reminders couldn’t be scheduled.",
  dataIncomplete: "Some of your data couldn’t be read, so reminders may be out of date.",
  help: {
    title: "Reminders not arriving?",
    introduction: "Android can stop apps that you rarely open. Check these in Rodi’s app settings.",
    battery: {
      title: "Battery",
      subtitle: "Choose “Unrestricted”.",
    },
    hibernation: {
      title: "Unused apps",
      subtitle: "Turn off “Pause app activity if unused”.",
    },
    autostart: {
      title: "Samsung, Xiaomi, Huawei",
      subtitle: "Allow autostart, and keep Rodi out of the sleeping apps.",
    },
  },
};

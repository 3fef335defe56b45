export const reminderKeys = {
  permission: ["reminders", "permission"],
  scheduleStatus: ["reminders", "scheduleStatus"],
};

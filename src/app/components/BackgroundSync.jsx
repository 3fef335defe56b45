import { useBirthdayBindingSync } from "../../features/birthdays/hooks/useBirthdayBindingSync";
import { useContactsSync } from "../../features/contacts/hooks/useContactsSync";
import { useReminderSync } from "../../features/reminders/hooks/useReminderSync";
import { useWidgetSync } from "../../features/widget/hooks/useWidgetSync";

/** Hosts the hooks that observe queries, so that their updates render no screen again. */
export default function BackgroundSync() {
  useContactsSync();
  useBirthdayBindingSync();
  useReminderSync();
  useWidgetSync();
  return null;
}

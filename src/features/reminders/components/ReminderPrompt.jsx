import PromptCard from "../../../shared/components/PromptCard";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSettings, useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import { usePeople } from "../../agenda/hooks/usePeople";
import {
  useNotificationsPermissionQuery,
  useRequestNotificationsPermissionMutation,
} from "../queries/notificationQueries";

/** Offers the reminder once there is someone to announce, until the user answers. */
export default function ReminderPrompt() {
  const { prompt } = useI18n().strings.reminders;
  const { reminderEnabled, reminderTime, reminderCardDismissed } = useSettings();
  const { contactLinks, birthdays } = usePeople();
  const { data: permissionStatus } = useNotificationsPermissionQuery();
  const { mutate: requestPermission } = useRequestNotificationsPermissionMutation();
  const { mutate: updateSettings } = useUpdateSettingsMutation();

  // Android 13 and later report "denied" before the first request.
  const canRequest = permissionStatus === "undetermined" || permissionStatus === "denied";
  const hasPeople = contactLinks.length > 0 || birthdays.length > 0;
  if (!canRequest || !hasPeople || !reminderEnabled || reminderCardDismissed) {
    return null;
  }

  function dismissCard() {
    updateSettings({ reminderCardDismissed: true });
  }

  function dismissIfDenied(status) {
    if (status === "denied") {
      dismissCard();
    }
  }

  return (
    <PromptCard
      title={prompt.title}
      message={prompt.message(reminderTime)}
      action={{
        label: prompt.action,
        onPress: () => requestPermission(undefined, { onSuccess: dismissIfDenied }),
      }}
      onDismiss={dismissCard}
    />
  );
}

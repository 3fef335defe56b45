import { View } from "react-native";

import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import SwitchPreference from "../../../shared/components/preferences/SwitchPreference";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { useSettingsQuery } from "../../../shared/settings/settingsQueries";
import { usePeople } from "../../agenda/hooks/usePeople";
import { useReminderSwitch } from "../hooks/useReminderSwitch";
import { useSendTestNotificationMutation } from "../queries/notificationQueries";
import DeliveryHelpPreference from "./DeliveryHelpPreference";
import NextReminderRow from "./NextReminderRow";
import ReminderNotice from "./ReminderNotice";
import ReminderOptions from "./ReminderOptions";

export default function ReminderPreferences() {
  const { strings } = useI18n();
  const { notifications } = useServices();
  const { isEnabled, setEnabled } = useReminderSwitch();
  const { mutate: sendTestNotification } = useSendTestNotificationMutation();
  const { isError: isPeopleError } = usePeople();
  const { isError: isSettingsError } = useSettingsQuery();
  const isDataIncomplete = isEnabled && (isPeopleError || isSettingsError);

  return (
    <View className="gap-3">
      <ReminderNotice isDataIncomplete={isDataIncomplete} />
      <PreferenceGroup title={strings.reminders.title}>
        <SwitchPreference
          icon="notifications-outline"
          label={strings.reminders.dailyReminder}
          isEnabled={isEnabled}
          onChange={setEnabled}
        />
        <ReminderOptions />
      </PreferenceGroup>
      {isEnabled && (
        <PreferenceGroup>
          {!isDataIncomplete && <NextReminderRow />}
          <PreferenceRow
            icon="paper-plane-outline"
            label={strings.reminders.sendTest}
            onPress={sendTestNotification}
          />
          {notifications.platform === "android" && <DeliveryHelpPreference />}
        </PreferenceGroup>
      )}
    </View>
  );
}

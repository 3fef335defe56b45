import { ScrollView } from "react-native";

import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import TabScreen from "../../../shared/components/TabScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import ContactPreferences from "../../contacts/components/ContactPreferences";
import TemplatePreference from "../../greetings/components/TemplatePreference";
import ReminderPreferences from "../../reminders/components/ReminderPreferences";
import BackupPreferences from "../../backup/components/BackupPreferences";
import AppearancePreferences from "../components/AppearancePreferences";
import AppPreferences from "../components/AppPreferences";

export default function SettingsScreen() {
  const { strings } = useI18n();
  return (
    <TabScreen overline={strings.common.appName} title={strings.common.tabs.Settings}>
      <ScrollView contentContainerClassName="gap-4 px-margin pb-6 pt-3">
        <ReminderPreferences />
        <PreferenceGroup title={strings.settings.yourPeople}>
          <ContactPreferences />
          <TemplatePreference />
        </PreferenceGroup>
        <BackupPreferences />
        <AppearancePreferences />
        <AppPreferences />
      </ScrollView>
    </TabScreen>
  );
}

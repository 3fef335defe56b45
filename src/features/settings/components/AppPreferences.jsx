import { useNavigation } from "@react-navigation/native";

import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import SwitchPreference from "../../../shared/components/preferences/SwitchPreference";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSettings, useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import { APP_VERSION } from "../lib/appVersion";

export default function AppPreferences() {
  const navigation = useNavigation();
  const strings = useI18n().strings.settings;
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  return (
    <PreferenceGroup title={strings.app}>
      <SwitchPreference
        icon="bug-outline"
        label={strings.crashReports}
        description={strings.crashReportsDescription}
        isEnabled={settings.crashReports}
        onChange={(crashReports) => updateSettings({ crashReports })}
      />
      <PreferenceRow
        icon="reader-outline"
        label={strings.crashLog.title}
        onPress={() => navigation.navigate("CrashLog")}
      />
      <PreferenceRow
        icon="information-circle-outline"
        label={strings.about.title}
        value={APP_VERSION}
        onPress={() => navigation.navigate("About")}
      />
    </PreferenceGroup>
  );
}

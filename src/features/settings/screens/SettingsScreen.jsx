import { ScrollView } from "react-native";

import TabScreen from "../../../shared/components/TabScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import AppearancePreferences from "../components/AppearancePreferences";
import AppPreferences from "../components/AppPreferences";

export default function SettingsScreen() {
  const { strings } = useI18n();
  return (
    <TabScreen overline={strings.common.appName} title={strings.common.tabs.Settings}>
      <ScrollView contentContainerClassName="gap-4 px-margin pb-6 pt-3">
        <AppearancePreferences />
        <AppPreferences />
      </ScrollView>
    </TabScreen>
  );
}

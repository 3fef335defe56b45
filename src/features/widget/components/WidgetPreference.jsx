import { useNavigation } from "@react-navigation/native";

import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";

export default function WidgetPreference() {
  const navigation = useNavigation();
  const { strings } = useI18n();
  const { widgets } = useServices();
  const { widgetStyle } = useSettings();
  if (!widgets.isSupported) {
    return null;
  }
  return (
    <PreferenceRow
      icon="apps-outline"
      label={strings.widget.title}
      value={widgetStyle}
      onPress={() => navigation.navigate("WidgetStyle")}
    />
  );
}

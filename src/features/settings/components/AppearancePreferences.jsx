import ChoicePreference from "../../../shared/components/preferences/ChoicePreference";
import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSettings, useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import WidgetPreference from "../../widget/components/WidgetPreference";

function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export default function AppearancePreferences() {
  const { strings } = useI18n();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  return (
    <PreferenceGroup title={strings.settings.appearance}>
      <WidgetPreference />
      <ChoicePreference
        icon="contrast-outline"
        label={strings.settings.theme}
        options={createOptions(strings.settings.themes)}
        selectedValue={settings.theme}
        onSelect={(theme) => updateSettings({ theme })}
      />
      <ChoicePreference
        icon="language-outline"
        label={strings.settings.language}
        options={createOptions(strings.settings.languages)}
        selectedValue={settings.language}
        onSelect={(language) => updateSettings({ language })}
      />
    </PreferenceGroup>
  );
}

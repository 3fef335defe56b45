import { useNavigation } from "@react-navigation/native";

import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import SwitchPreference from "../../../shared/components/preferences/SwitchPreference";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSettings, useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import { useContactLinks } from "../hooks/useContactLinks";

/** Rows for a `PreferenceGroup` in Settings. */
export default function ContactPreferences() {
  const { strings } = useI18n();
  const navigation = useNavigation();
  const matchedCount = useContactLinks().contactLinks.length;
  const { englishNamesEnabled } = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  return (
    <>
      <PreferenceRow
        icon="people-outline"
        label={strings.contacts.title}
        value={matchedCount > 0 ? String(matchedCount) : undefined}
        onPress={() => navigation.navigate("ContactsMatching")}
      />
      <SwitchPreference
        icon="globe-outline"
        label={strings.contacts.englishNames}
        description={strings.contacts.englishNamesDescription}
        isEnabled={englishNamesEnabled}
        onChange={(isEnabled) => updateSettings({ englishNamesEnabled: isEnabled })}
      />
    </>
  );
}

import { useNavigation } from "@react-navigation/native";

import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import { listTemplates, OCCASIONS } from "../lib/templates";

export default function TemplatePreference() {
  const navigation = useNavigation();
  const { language, strings } = useI18n();
  const settings = useSettings();
  const templates = OCCASIONS.flatMap((occasion) => listTemplates(settings, occasion, language));
  return (
    <PreferenceRow
      icon="chatbubble-ellipses-outline"
      label={strings.greetings.templates.title}
      value={String(templates.length)}
      onPress={() => navigation.navigate("GreetingTemplates")}
    />
  );
}

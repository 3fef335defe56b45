import { ScrollView } from "react-native";

import Button from "../../../shared/components/Button";
import StackScreen from "../../../shared/components/StackScreen";
import ReadErrorNotice from "../../../shared/components/ReadErrorNotice";
import { useI18n } from "../../../shared/providers/I18nProvider";
import {
  useSettings,
  useSettingsQuery,
  useUpdateSettingsMutation,
} from "../../../shared/settings/settingsQueries";
import { showDialog } from "../../../shared/stores/dialogStore";
import { showToast } from "../../../shared/stores/toastStore";
import TemplateSection from "../components/TemplateSection";
import { OCCASIONS } from "../lib/templates";

export default function GreetingTemplatesScreen() {
  const labels = useI18n().strings.greetings.templates;
  const settingsQuery = useSettingsQuery();
  const { greetingTemplates, birthdayGreetingTemplates } = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();

  function restoreDefaults() {
    updateSettings(
      { greetingTemplates: null, birthdayGreetingTemplates: null },
      { onSuccess: () => showToast(labels.restored) },
    );
  }

  return (
    <StackScreen title={labels.title}>
      <ScrollView contentContainerClassName="gap-4 px-margin pb-5">
        {settingsQuery.isError && (
          <ReadErrorNotice query={settingsQuery} message={labels.unreadable} />
        )}
        {settingsQuery.data &&
          OCCASIONS.map((occasion) => <TemplateSection key={occasion} occasion={occasion} />)}
        <Button
          tone="neutral"
          icon="refresh-outline"
          label={labels.restore}
          disabled={greetingTemplates === null && birthdayGreetingTemplates === null}
          onPress={() => showDialog({ ...labels.restoreDialog, onConfirm: restoreDefaults })}
        />
      </ScrollView>
    </StackScreen>
  );
}

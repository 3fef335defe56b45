import { ScrollView, View } from "react-native";

import Button from "../../../shared/components/Button";
import StackScreen from "../../../shared/components/StackScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { showToast } from "../../../shared/stores/toastStore";
import TemplateField from "../components/TemplateField";
import TemplatePreview from "../components/TemplatePreview";
import { useTemplateForm } from "../hooks/useTemplateForm";
import { OCCASION_TONES } from "../lib/celebrant";

/** The route's parameters are `{ occasion, templateIndex }`. */
export default function GreetingTemplateFormScreen({ route }) {
  const { common, greetings } = useI18n().strings;
  const labels = greetings.templates;
  const form = useTemplateForm(route.params);
  return (
    <StackScreen title={form.isNew ? labels.newTitle : labels.editTitle}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-margin pb-4"
      >
        <TemplateField
          autoFocus={form.isNew}
          value={form.text}
          errorMessage={form.errorMessage}
          onChangeText={form.setText}
        />
        <TemplatePreview template={form.text} tone={OCCASION_TONES[route.params.occasion]} />
      </ScrollView>
      <View className="flex-row gap-3 px-margin pb-3 pt-2">
        {!form.isNew && (
          <Button
            tone="accent"
            icon="trash-outline"
            aria-label={common.delete}
            disabled={form.isBusy}
            onPress={
              form.isOnlyTemplate ? () => showToast(labels.lastTemplate) : form.deleteTemplate
            }
          />
        )}
        <Button
          className="flex-1"
          label={common.save}
          disabled={form.isBusy}
          onPress={form.saveTemplate}
        />
      </View>
    </StackScreen>
  );
}

import { useState } from "react";

import { useFormExit } from "../../../shared/hooks/useFormExit";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { useSettings, useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import { showToast } from "../../../shared/stores/toastStore";
import {
  getTemplateError,
  listTemplates,
  MAX_TEMPLATE_LENGTH,
  TEMPLATE_SETTING_KEYS,
} from "../lib/templates";

/** Edits one template of `occasion`. A `templateIndex` past the end of the list adds one. */
export function useTemplateForm({ occasion, templateIndex }) {
  const { language, strings } = useI18n();
  const labels = strings.greetings.templates;
  const { haptics } = useServices();
  const { mutate: updateSettings, isPending, isSuccess } = useUpdateSettingsMutation();
  // The form keeps the list that it opened with, so that it does not change while closing.
  const [initialSettings] = useState(useSettings());
  const settingKey = TEMPLATE_SETTING_KEYS[occasion];
  const templates = listTemplates(initialSettings, occasion, language);
  const initialText = templates[templateIndex] ?? "";
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const template = text.trim();
  const error = getTemplateError(template);

  useFormExit({
    isDirty: template !== initialText,
    isSaved: isSuccess,
    discardDialog: labels.discardDialog,
  });

  function confirmSave() {
    haptics.playConfirmation();
    showToast(labels.saved);
  }

  function saveTemplate() {
    setIsSubmitted(true);
    if (error === null) {
      const nextTemplates = [...templates];
      nextTemplates[templateIndex] = template;
      updateSettings({ [settingKey]: nextTemplates }, { onSuccess: confirmSave });
    }
  }

  function deleteTemplate() {
    const undoAction = {
      label: strings.common.undo,
      onPress: () => updateSettings({ [settingKey]: initialSettings[settingKey] }),
    };
    updateSettings(
      { [settingKey]: templates.filter((_, index) => index !== templateIndex) },
      { onSuccess: () => showToast(labels.deleted, undoAction) },
    );
  }

  return {
    text,
    setText,
    errorMessage: isSubmitted && error ? labels.errors[error](MAX_TEMPLATE_LENGTH) : undefined,
    isNew: templateIndex >= templates.length,
    isOnlyTemplate: templates.length === 1 && templateIndex === 0,
    isBusy: isPending || isSuccess,
    saveTemplate,
    deleteTemplate,
  };
}

import PromptCard from "../../../shared/components/PromptCard";
import { useSettings, useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import { useContactsAccessPrompt } from "../../contacts/hooks/useContactsAccessPrompt";

export default function ContactsPrompt() {
  const accessPrompt = useContactsAccessPrompt();
  const { contactsCardDismissed } = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();

  if (!accessPrompt || contactsCardDismissed) {
    return null;
  }
  return (
    <PromptCard
      {...accessPrompt}
      onDismiss={() => updateSettings({ contactsCardDismissed: true })}
    />
  );
}

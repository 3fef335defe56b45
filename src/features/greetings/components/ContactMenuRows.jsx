import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import SwitchPreference from "../../../shared/components/preferences/SwitchPreference";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { showToast } from "../../../shared/stores/toastStore";
import { useContact } from "../../contacts/hooks/useContact";
import { useUpdateContactLinksMutation } from "../../contacts/queries/linkQueries";

/** The rows of the Greet sheet's menu for the contact of `link`. */
export default function ContactMenuRows({ link, hasFeastRow, onChangeFeast, onClose }) {
  const { common, greetings } = useI18n().strings;
  const { contactId, displayName } = link;
  const contact = useContact(contactId) ?? { id: contactId, displayName };
  const { mutate: updateLinks } = useUpdateContactLinksMutation();
  const saveChanges = (changes, options) => updateLinks({ contacts: [contact], changes }, options);

  function confirmIgnore() {
    const undoAction = { label: common.undo, onPress: () => saveChanges({ ignored: false }) };
    showToast(greetings.ignored(displayName), undoAction);
    onClose();
  }

  return (
    <>
      <SwitchPreference
        icon="star-outline"
        label={greetings.favorite}
        isEnabled={link.isFavorite === true}
        onChange={(isFavorite) => saveChanges({ isFavorite })}
      />
      {hasFeastRow && (
        <PreferenceRow
          icon="calendar-outline"
          label={greetings.anotherDay}
          onPress={onChangeFeast}
        />
      )}
      <PreferenceRow
        icon="eye-off-outline"
        label={greetings.ignore}
        trailing={false}
        onPress={() => saveChanges({ ignored: true }, { onSuccess: confirmIgnore })}
      />
    </>
  );
}

import { useNavigation } from "@react-navigation/native";

import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import SwitchPreference from "../../../shared/components/preferences/SwitchPreference";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useUpdateBirthdayMutation } from "../queries/birthdayMutations";
import { useStoredBirthdaysQuery } from "../queries/birthdayQueries";

/**
 * The rows of the Greet sheet's menu for a person with a stored birthday.
 * @prop {boolean} hasFavoriteRow False when the choice belongs to a linked contact.
 * @prop {Function} onClose Closes the sheet.
 */
export default function BirthdayMenuRows({ birthdayId, hasFavoriteRow, onClose }) {
  const navigation = useNavigation();
  const { strings } = useI18n();
  const birthday = useStoredBirthdaysQuery().data?.find(({ id }) => id === birthdayId);
  const { mutate: updateBirthday } = useUpdateBirthdayMutation();

  function openForm() {
    onClose();
    navigation.navigate("BirthdayForm", { birthdayId });
  }

  if (!birthday) {
    return null;
  }
  return (
    <>
      {hasFavoriteRow && (
        <SwitchPreference
          icon="star-outline"
          label={strings.greetings.favorite}
          isEnabled={birthday.isFavorite}
          onChange={(isFavorite) => updateBirthday({ id: birthdayId, changes: { isFavorite } })}
        />
      )}
      <PreferenceRow icon="create-outline" label={strings.birthdays.edit} onPress={openForm} />
    </>
  );
}

import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import SwitchPreference from "../../../shared/components/preferences/SwitchPreference";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useAllContactLinks } from "../../contacts/hooks/useAllContactLinks";
import { useGreetingStatus } from "../hooks/useGreetingStatus";
import { useSetGreetedMutation } from "../queries/greetingQueries";
import ContactMenuRows from "./ContactMenuRows";

export default function GreetSheetMenu({ celebrant, BirthdayMenuRows, onChangeFeast, onClose }) {
  const { birthdayId, contactId } = celebrant;
  const { strings } = useI18n();
  const { isDue, isGreeted } = useGreetingStatus(celebrant);
  const { mutate: setGreeted } = useSetGreetedMutation(celebrant);
  const link = useAllContactLinks().links.find((item) => item.contactId === contactId);
  return (
    <PreferenceGroup>
      {isDue && (
        <SwitchPreference
          icon="checkmark-circle-outline"
          label={strings.greetings.greeted}
          isEnabled={isGreeted}
          onChange={setGreeted}
        />
      )}
      {birthdayId && (
        <BirthdayMenuRows birthdayId={birthdayId} hasFavoriteRow={!link} onClose={onClose} />
      )}
      {link && (
        <ContactMenuRows
          link={link}
          hasFeastRow={celebrant.nameDay !== null}
          onChangeFeast={onChangeFeast}
          onClose={onClose}
        />
      )}
    </PreferenceGroup>
  );
}

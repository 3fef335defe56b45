import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import SwitchPreference from "../../../shared/components/preferences/SwitchPreference";
import { useI18n } from "../../../shared/providers/I18nProvider";

/** @prop {Function} onChange Receives the changed fields of `link`. */
export default function ContactLinkOptions({ link, onChange }) {
  const { strings } = useI18n();
  return (
    <PreferenceGroup>
      {!link.ignored && (
        <SwitchPreference
          icon="star-outline"
          label={strings.contacts.favorite}
          isEnabled={link.isFavorite}
          onChange={(isFavorite) => onChange({ isFavorite })}
        />
      )}
      <SwitchPreference
        icon="eye-off-outline"
        label={strings.contacts.ignore}
        description={strings.contacts.ignoreDescription}
        isEnabled={link.ignored}
        onChange={(ignored) => onChange({ ignored })}
      />
      {link.source === "manual" && !link.ignored && (
        <PreferenceRow
          icon="refresh-outline"
          label={strings.contacts.backToAutomatic}
          trailing={false}
          onPress={() => onChange({ nameDayId: null, extraNameDayIds: [] })}
        />
      )}
    </PreferenceGroup>
  );
}

import Avatar from "../../../shared/components/Avatar";
import ListRow from "../../../shared/components/ListRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import CheckMark from "../../contacts/components/CheckMark";

/** One of the `newPeople` of `compareContactBirthdays`, as a checkbox. */
export default function ContactBirthdayRow({ candidate, similarName, isSelected, onPress }) {
  const { strings } = useI18n();
  const { name, day, month, year } = candidate;
  const birthDate = [day, strings.dates.genitiveMonths[month - 1], year].filter(Boolean).join(" ");
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={name}
      subtitle={
        similarName
          ? `${birthDate} · ${strings.birthdays.fromContacts.possibleDuplicate(similarName)}`
          : birthDate
      }
      leading={<Avatar displayName={name} tone="birthday" />}
      trailing={<CheckMark isChecked={isSelected} />}
      onPress={onPress}
    />
  );
}

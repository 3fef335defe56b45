import Icon from "../../../shared/components/Icon";
import Touchable from "../../../shared/components/Touchable";
import { useI18n } from "../../../shared/providers/I18nProvider";

/** The floating action button of the Birthdays tab. */
export default function AddBirthdayButton({ onPress }) {
  const { strings } = useI18n();
  return (
    <Touchable
      aria-label={strings.birthdays.add}
      className="absolute bottom-margin right-margin h-14 w-14 items-center justify-center rounded-card bg-accent"
      onPress={onPress}
    >
      <Icon name="add" size={30} color="onAccent" />
    </Touchable>
  );
}

import Icon from "../../../shared/components/Icon";
import Touchable from "../../../shared/components/Touchable";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useToastStore } from "../../../shared/stores/toastStore";

/** The floating action button of the Birthdays tab. It moves up while a toast would cover it. */
export default function AddBirthdayButton({ onPress }) {
  const { strings } = useI18n();
  const raisedClass = useIsLargeText() ? "bottom-48" : "bottom-24";
  const hasToast = useToastStore(({ toast }) => toast !== null);
  return (
    <Touchable
      aria-label={strings.birthdays.add}
      className={`absolute right-margin h-14 w-14 items-center justify-center rounded-card bg-accent ${hasToast ? raisedClass : "bottom-margin"}`}
      onPress={onPress}
    >
      <Icon name="add" size={30} color="onAccent" />
    </Touchable>
  );
}

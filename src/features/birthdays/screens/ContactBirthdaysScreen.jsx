import StackScreen from "../../../shared/components/StackScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import BirthdaysQueryBoundary from "../components/BirthdaysQueryBoundary";
import ContactBirthdayPreview from "../components/ContactBirthdayPreview";

export default function ContactBirthdaysScreen() {
  const { strings } = useI18n();
  return (
    <StackScreen title={strings.birthdays.fromContacts.title}>
      <BirthdaysQueryBoundary>
        <ContactBirthdayPreview />
      </BirthdaysQueryBoundary>
    </StackScreen>
  );
}

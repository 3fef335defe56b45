import { View } from "react-native";

import BirthdaysErrorNotice from "../../birthdays/components/BirthdaysErrorNotice";
import ContactsErrorNotice from "../../contacts/components/ContactsErrorNotice";
import { useContactLinks } from "../../contacts/hooks/useContactLinks";

/** Says why people may be missing from a list. Renders nothing unless a read failed. */
export default function ReadErrorNotices() {
  const { isError } = useContactLinks();
  return (
    <>
      {isError && (
        <View className="mb-2">
          <ContactsErrorNotice />
        </View>
      )}
      <BirthdaysErrorNotice className="mb-2" />
    </>
  );
}

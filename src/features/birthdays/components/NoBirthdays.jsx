import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";

import EmptyState from "../../../shared/components/EmptyState";
import { useI18n } from "../../../shared/providers/I18nProvider";

export default function NoBirthdays() {
  const navigation = useNavigation();
  const { strings } = useI18n();
  return (
    <ScrollView contentContainerClassName="grow justify-center px-margin pb-14">
      <EmptyState
        title={strings.birthdays.emptyTitle}
        message={strings.birthdays.emptyMessage}
        action={{
          label: strings.birthdays.fromContacts.title,
          icon: "person-add-outline",
          tone: "accent",
          onPress: () => navigation.navigate("ContactBirthdays"),
        }}
      />
    </ScrollView>
  );
}

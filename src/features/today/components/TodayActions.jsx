import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import IconButton from "../../../shared/components/IconButton";
import { useI18n } from "../../../shared/providers/I18nProvider";

export default function TodayActions() {
  const navigation = useNavigation();
  const { strings } = useI18n();
  return (
    <View className="-mr-3 flex-row">
      <IconButton
        icon="search-outline"
        label={strings.search.title}
        onPress={() => navigation.navigate("Search")}
      />
      <IconButton
        icon="people-outline"
        label={strings.contacts.title}
        onPress={() => navigation.navigate("ContactsMatching")}
      />
    </View>
  );
}

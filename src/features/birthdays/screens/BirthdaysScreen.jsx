import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import IconButton from "../../../shared/components/IconButton";
import SearchField from "../../../shared/components/SearchField";
import TabScreen from "../../../shared/components/TabScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import AddBirthdayButton from "../components/AddBirthdayButton";
import BirthdayList from "../components/BirthdayList";
import BirthdaysErrorNotice from "../components/BirthdaysErrorNotice";
import BirthdaysQueryBoundary from "../components/BirthdaysQueryBoundary";
import NoBirthdays from "../components/NoBirthdays";
import { useBirthdays } from "../hooks/useBirthdays";

export default function BirthdaysScreen() {
  const navigation = useNavigation();
  const { strings } = useI18n();
  const { birthdays } = useBirthdays();
  // null while the search field is closed.
  const [query, setQuery] = useState(null);
  const hasBirthdays = birthdays.length > 0;
  const isSearching = query !== null;

  if (isSearching && !hasBirthdays) {
    setQuery(null);
  }

  function openAddScreen(routeName) {
    // An open search would hide the birthdays that are about to be added.
    setQuery(null);
    navigation.navigate(routeName);
  }

  const actions = (
    <>
      <IconButton
        icon="person-add-outline"
        size={22}
        label={strings.birthdays.fromContacts.title}
        onPress={() => openAddScreen("ContactBirthdays")}
      />
      <IconButton
        icon={isSearching ? "close" : "search-outline"}
        label={isSearching ? strings.birthdays.closeSearch : strings.birthdays.search}
        onPress={() => setQuery(isSearching ? null : "")}
      />
    </>
  );
  return (
    <TabScreen
      overline={
        hasBirthdays
          ? strings.birthdays.personCount(birthdays.length)
          : strings.birthdays.emptyOverline
      }
      title={strings.common.tabs.Birthdays}
      actions={hasBirthdays && actions}
    >
      <BirthdaysQueryBoundary>
        {isSearching && (
          <SearchField
            autoFocus
            label={strings.birthdays.search}
            value={query}
            onChangeText={setQuery}
            className="mx-margin mb-2"
          />
        )}
        <BirthdaysErrorNotice className="mx-margin mb-2" />
        {hasBirthdays ? <BirthdayList birthdays={birthdays} query={query} /> : <NoBirthdays />}
        <AddBirthdayButton onPress={() => openAddScreen("BirthdayForm")} />
      </BirthdaysQueryBoundary>
    </TabScreen>
  );
}

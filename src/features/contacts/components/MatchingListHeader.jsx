import { ScrollView, View } from "react-native";

import Chip from "../../../shared/components/Chip";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useContactLinks } from "../hooks/useContactLinks";
import { FILTER_NAMES } from "../lib/linkFilters";
import ContactsErrorNotice from "./ContactsErrorNotice";
import LimitedAccessNotice from "./LimitedAccessNotice";
import MatchSummary from "./MatchSummary";

/** The notices, the summary and the filters above the list of Contacts Matching. */
export default function MatchingListHeader({
  contactCount,
  linksByFilter,
  filterName,
  isSearching,
  onSelectFilter,
}) {
  const { strings } = useI18n();
  const { contactLinks, isError } = useContactLinks();

  function getFilterLabel(name) {
    const label = strings.contacts.filters[name];
    return name === "all" ? label : `${label} ${linksByFilter[name].length}`;
  }

  return (
    <>
      <View className="gap-3">
        {isError && <ContactsErrorNotice />}
        <LimitedAccessNotice />
        {contactCount > 0 && !isSearching && (
          <MatchSummary matchedCount={contactLinks.length} contactCount={contactCount} />
        )}
      </View>
      {contactCount > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-margin mt-2"
          contentContainerClassName="gap-2 px-margin"
        >
          {FILTER_NAMES.map((name) => (
            <Chip
              key={name}
              label={getFilterLabel(name)}
              isSelected={name === filterName}
              onPress={() => onSelectFilter(name)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

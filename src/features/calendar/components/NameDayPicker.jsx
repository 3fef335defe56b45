import { useDeferredValue, useEffect, useMemo, useState } from "react";

import EmptyState from "../../../shared/components/EmptyState";
import SearchSheet from "../../../shared/components/sheets/SearchSheet";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { listNameDayOptions } from "../lib/nameDayOptions";
import { prepareCalendarSearch } from "../lib/searchNameDays";
import NameDayOption from "./NameDayOption";

/** A sheet that finds any feast of a name. It calls `onSelect(nameDay)`, then `onClose`. */
export default function NameDayPicker({ initialQuery = "", onSelect, onClose }) {
  const { strings } = useI18n();
  const [query, setQuery] = useState(initialQuery);
  const deferredQuery = useDeferredValue(query);
  const options = useMemo(() => listNameDayOptions(deferredQuery), [deferredQuery]);

  useEffect(() => {
    prepareCalendarSearch();
  }, []);

  function selectNameDay(nameDay) {
    onSelect(nameDay);
    onClose();
  }

  return (
    <SearchSheet
      title={strings.contacts.chooseFeast}
      searchLabel={strings.contacts.searchNames}
      query={query}
      onChangeQuery={setQuery}
      onClose={onClose}
      data={options}
      keyExtractor={({ nameDay }) => nameDay.id}
      renderItem={({ item }) => (
        <NameDayOption {...item} onPress={() => selectNameDay(item.nameDay)} />
      )}
      ListEmptyComponent={<EmptyState {...strings.contacts.noNames} />}
    />
  );
}

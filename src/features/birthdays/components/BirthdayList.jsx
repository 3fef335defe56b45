import { useEffect, useMemo, useRef } from "react";
import { FlatList } from "react-native";

import EmptyState from "../../../shared/components/EmptyState";
import { useTextSearch } from "../../../shared/hooks/useTextSearch";
import { getMonth, getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { listUpcomingBirthdays } from "../lib/upcomingBirthdays";
import BirthdayListItem from "./BirthdayListItem";
import BirthdayMonthHeading from "./BirthdayMonthHeading";

function getName({ birthday }) {
  return birthday.name;
}

function isSameMonth(firstDate, secondDate) {
  return getMonth(firstDate) === getMonth(secondDate) && getYear(firstDate) === getYear(secondDate);
}

/**
 * The `birthdays` whose name matches `query`: today's as cards, the rest by month.
 * @prop {?string} query null while the search field is closed.
 */
export default function BirthdayList({ birthdays, query }) {
  const { strings } = useI18n();
  const { currentDate } = useLocalDay();
  const listRef = useRef(null);
  const allItems = useMemo(
    () => listUpcomingBirthdays(birthdays, currentDate),
    [birthdays, currentDate],
  );
  const items = useTextSearch(allItems, getName, query ?? "");

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item, index }) {
    const followsRow = index > 0 && items[index - 1].daysLeft > 0;
    const continuesMonth = followsRow && isSameMonth(items[index - 1].date, item.date);
    return (
      <>
        {item.daysLeft > 0 && !continuesMonth && (
          <BirthdayMonthHeading date={item.date} hasDivider={followsRow} />
        )}
        <BirthdayListItem {...item} />
      </>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.birthday.id}
      renderItem={renderItem}
      initialNumToRender={12}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState
          title={strings.birthdays.noResultsTitle}
          message={strings.birthdays.noResultsMessage}
        />
      }
      // The bottom padding lets the last row scroll clear of the add button.
      contentContainerClassName="px-margin pb-24"
    />
  );
}

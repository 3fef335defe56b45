import { useEffect, useRef } from "react";
import { FlatList, Keyboard, View } from "react-native";

import Chip from "../../../shared/components/Chip";
import SkeletonRows from "../../../shared/components/SkeletonRows";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSearchRows } from "../hooks/useSearchRows";
import NoResults from "./NoResults";
import ResultRow from "./ResultRow";
import SectionLabel from "./SectionLabel";

/** @prop {ReactNode} header Scrolls with the results, to leave room above the keyboard. */
export default function ResultList({ query, period, header }) {
  const { search } = useI18n().strings;
  const { rows, isLoading, showNextPage } = useSearchRows(query, period);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderRow({ item: { kind, sectionType, result } }) {
    if (kind === "header") {
      return <SectionLabel label={search.sections[sectionType]} />;
    }
    if (kind === "result") {
      return <ResultRow result={result} year={period.year} />;
    }
    return (
      <View className="flex-row">
        <Chip
          tone="outline"
          icon="chevron-down"
          label={search.moreResults}
          aria-label={`${search.moreResults}, ${search.sections[sectionType]}`}
          onPress={() => showNextPage(sectionType)}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isLoading ? <SkeletonRows rowCount={3} /> : <NoResults query={query} period={period} />
      }
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerClassName="px-margin pb-4"
    />
  );
}

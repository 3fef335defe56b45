import { useMemo, useState } from "react";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { listSearchRows } from "../lib/searchRows";
import { createPopularNamesSection, listSearchSections } from "../lib/searchSections";
import { useSearchIndex } from "./useSearchIndex";

const NO_PAGES = {};

/** Returns the `rows` of `listSearchRows`. A new `query` drops the pages that were added. */
export function useSearchRows(query, period) {
  const { language } = useI18n();
  const { searchIndex, isLoading } = useSearchIndex();
  const [paging, setPaging] = useState(null);
  const pageCountByType = paging?.query === query ? paging.pageCountByType : NO_PAGES;

  const sections = useMemo(() => {
    if (query === "") {
      return [createPopularNamesSection(period)];
    }
    return searchIndex ? listSearchSections(query, searchIndex) : [];
  }, [query, period, searchIndex]);

  function showNextPage(sectionType) {
    const pageCount = (pageCountByType[sectionType] ?? 0) + 1;
    setPaging({ query, pageCountByType: { ...pageCountByType, [sectionType]: pageCount } });
  }

  return {
    rows: listSearchRows({ sections, pageCountByType, period, language }),
    isLoading,
    showNextPage,
  };
}

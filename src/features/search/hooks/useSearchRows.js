import { useMemo, useState } from "react";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { listSearchRows } from "../lib/searchRows";
import { useSearchIndex } from "./useSearchIndex";

const NO_PAGES = {};

/** Returns the `rows` of `listSearchRows`. A new `query` drops the pages that were added. */
export function useSearchRows(query, period) {
  const { language } = useI18n();
  const { searchIndex, isLoading } = useSearchIndex();
  const [paging, setPaging] = useState(null);
  const pageCountByType = paging?.query === query ? paging.pageCountByType : NO_PAGES;
  const rows = useMemo(
    () => listSearchRows({ query, searchIndex, pageCountByType, period, language }),
    [query, searchIndex, pageCountByType, period, language],
  );

  function showNextPage(sectionType) {
    const pageCount = (pageCountByType[sectionType] ?? 0) + 1;
    setPaging({ query, pageCountByType: { ...pageCountByType, [sectionType]: pageCount } });
  }

  return { rows, isLoading, showNextPage };
}

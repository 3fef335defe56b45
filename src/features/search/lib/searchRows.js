import { parseDateQuery } from "./parseDateQuery";
import { createSearchResult } from "./searchResults";
import { createPopularNamesSection, listDateSections, listSearchSections } from "./searchSections";

const COLLAPSED_RESULT_COUNT = 4;
const PAGE_SIZE = 50;

function listSections({ query, searchIndex, pageCountByType, period }) {
  if (query === "") {
    return [createPopularNamesSection(period)];
  }
  const typedDate = parseDateQuery(query);
  if (typedDate) {
    return listDateSections(typedDate, period);
  }
  // One match beyond the visible ones tells that there is a further page.
  const minPeopleCount = (1 + (pageCountByType.people ?? 0)) * PAGE_SIZE + 1;
  return listSearchSections(query, searchIndex, minPeopleCount);
}

/**
 * Returns the rows of the result list: `{ key, kind, sectionType, result? }`, where `kind` is
 * "header", "result" or "more". Each of several sections starts with a few results, so that all
 * are within reach. `pageCountByType` holds the pages that were added to each section.
 */
export function listSearchRows({ query, searchIndex, pageCountByType, period, language }) {
  const sections = listSections({ query, searchIndex, pageCountByType, period });
  const initialCount = sections.length === 1 ? PAGE_SIZE : COLLAPSED_RESULT_COUNT;
  return sections.flatMap(({ type: sectionType, matches }) => {
    const visibleCount = initialCount + (pageCountByType[sectionType] ?? 0) * PAGE_SIZE;
    const createRow = (kind, result) => ({
      key: `${sectionType}:${result?.id ?? kind}`,
      kind,
      sectionType,
      result,
    });
    const resultRows = matches
      .slice(0, visibleCount)
      .map((match) =>
        createRow("result", createSearchResult(sectionType, match, period, language)),
      );
    const moreRows = matches.length > visibleCount ? [createRow("more")] : [];
    return [createRow("header"), ...resultRows, ...moreRows];
  });
}

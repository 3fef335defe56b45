import { View } from "react-native";

import EmptyState from "../../../shared/components/EmptyState";
import Notice from "../../../shared/components/Notice";
import { formatFullDate } from "../../../shared/i18n/formatDate";
import { useI18n } from "../../../shared/providers/I18nProvider";
import NameChips from "../../agenda/components/NameChips";
import ReadErrorNotices from "../../agenda/components/ReadErrorNotices";
import { createDayName, removeRepeatedLabels } from "../../agenda/lib/dayNames";
import { getAllSaintsDate } from "../../calendar/lib/nameDays";
import { suggestNameDays } from "../../calendar/lib/searchNameDays";
import { getOccurrenceDate } from "../lib/occurrenceDate";

export default function NoResults({ query, period }) {
  const { language, strings } = useI18n();
  const suggestions = removeRepeatedLabels(
    suggestNameDays(query).map(({ nameDay, matchedName }) =>
      createDayName(nameDay, language, matchedName),
    ),
  );
  const allSaintsDate = getOccurrenceDate(getAllSaintsDate, period);
  return (
    <View aria-live="polite">
      <EmptyState
        title={strings.search.noResults}
        message={suggestions.length > 0 ? strings.search.suggestions : undefined}
      >
        <NameChips names={suggestions} year={period.year} className="justify-center" />
      </EmptyState>
      <ReadErrorNotices />
      <Notice message={strings.search.allSaints(formatFullDate(allSaintsDate, language))} />
    </View>
  );
}

import { View } from "react-native";

import Pill from "../../../shared/components/Pill";
import Typography from "../../../shared/components/Typography";
import ReadErrorNotice from "../../../shared/components/ReadErrorNotice";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useUngreetedCelebrants } from "../hooks/useUngreetedCelebrants";
import { useGreetingRecordsQuery } from "../queries/greetingQueries";

/** The heading of today's `celebrants`, with the count of those who were greeted. */
export default function CelebrantsHeader({ celebrants }) {
  const { greetings } = useI18n().strings;
  const ungreetedCelebrants = useUngreetedCelebrants(celebrants);
  const recordsQuery = useGreetingRecordsQuery();
  if (celebrants.length === 0) {
    return null;
  }
  if (recordsQuery.isError) {
    return <ReadErrorNotice query={recordsQuery} message={greetings.marksUnreadable} />;
  }
  return (
    <View
      accessible
      role="heading"
      className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pb-1"
    >
      <Pill label={greetings.yourPeople} />
      {ungreetedCelebrants && (
        <Typography variant="caption" color="textSecondary">
          {greetings.greetedCount(
            celebrants.length - ungreetedCelebrants.length,
            celebrants.length,
          )}
        </Typography>
      )}
    </View>
  );
}

import { useState } from "react";
import Animated, { FadeIn } from "react-native-reanimated";

import Button from "../../../shared/components/Button";
import Icon from "../../../shared/components/Icon";
import ListRow from "../../../shared/components/ListRow";
import { usePagedItems } from "../../../shared/hooks/usePagedItems";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useUngreetedCelebrants } from "../hooks/useUngreetedCelebrants";
import CelebrantRow from "./CelebrantRow";

const INITIAL_ROW_COUNT = 20;

/** A collapsed row of those among yesterday's `celebrants` who were not greeted. */
export default function MissedCelebrants({ celebrants }) {
  const { greetings } = useI18n().strings;
  const [isExpanded, setIsExpanded] = useState(false);
  const missedCelebrants = useUngreetedCelebrants(celebrants) ?? [];
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(
    missedCelebrants,
    INITIAL_ROW_COUNT,
  );
  if (missedCelebrants.length === 0) {
    return null;
  }

  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        title={greetings.missedTitle}
        subtitle={greetings.missedCount(missedCelebrants.length)}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(180)}>
          {visibleItems.map((celebrant) => (
            <CelebrantRow key={celebrant.personId} celebrant={celebrant} />
          ))}
          {hiddenCount > 0 && (
            <Button
              tone="neutral"
              className="my-2"
              label={greetings.showMore(hiddenCount)}
              onPress={showNextPage}
            />
          )}
        </Animated.View>
      )}
    </>
  );
}

import { useState } from "react";
import Animated, { FadeIn } from "react-native-reanimated";

import Button from "../../../shared/components/Button";
import Icon from "../../../shared/components/Icon";
import ListRow from "../../../shared/components/ListRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useUngreetedCelebrants } from "../hooks/useUngreetedCelebrants";
import CelebrantRow from "./CelebrantRow";

const PAGE_SIZE = 20;

/** A collapsed row of those among yesterday's `celebrants` who were not greeted. */
export default function MissedCelebrants({ celebrants }) {
  const { greetings } = useI18n().strings;
  const [visibleCount, setVisibleCount] = useState(0);
  const missedCelebrants = useUngreetedCelebrants(celebrants) ?? [];
  if (missedCelebrants.length === 0) {
    return null;
  }

  const isExpanded = visibleCount > 0;
  const nextPageSize = Math.min(PAGE_SIZE, missedCelebrants.length - visibleCount);
  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        title={greetings.missedTitle}
        subtitle={greetings.missedCount(missedCelebrants.length)}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} color="textSecondary" />
        }
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
      />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(180)}>
          {missedCelebrants.slice(0, visibleCount).map((celebrant) => (
            <CelebrantRow key={celebrant.personId} celebrant={celebrant} />
          ))}
          {nextPageSize > 0 && (
            <Button
              tone="neutral"
              className="my-2"
              label={greetings.showMore(nextPageSize)}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </Animated.View>
      )}
    </>
  );
}

import { memo } from "react";
import { View } from "react-native";

import Avatar from "../../../shared/components/Avatar";
import ListRow from "../../../shared/components/ListRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { isActiveLink } from "../lib/contactLinks";
import { describeLink } from "../lib/linkLabels";
import CandidateChips from "./CandidateChips";
import CheckMark from "./CheckMark";
import LinkIndicator from "./LinkIndicator";

/** A contact with its feast. While `isSelecting`, the row is a checkbox. */
function MatchingRow({
  contact,
  link,
  candidateIds,
  isSelecting,
  isSelected,
  onOpen,
  onToggleSelection,
  onChooseCandidate,
}) {
  const { language } = useI18n();
  const { currentDate } = useLocalDay();
  const { id, displayName, photoUri } = contact;
  const offersCandidates = candidateIds && link.nameDayId === null && !link.ignored && !isSelecting;
  return (
    <View>
      <ListRow
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelected}
        title={displayName}
        subtitle={describeLink({ link, candidateIds, currentDate, language })}
        leading={
          <Avatar
            displayName={displayName}
            photoUri={photoUri}
            tone={isActiveLink(link) ? "accent" : "neutral"}
          />
        }
        trailing={
          isSelecting ? (
            <CheckMark isChecked={isSelected} />
          ) : (
            !offersCandidates && <LinkIndicator link={link} />
          )
        }
        onPress={() => (isSelecting ? onToggleSelection(id) : onOpen(id))}
        onLongPress={() => onToggleSelection(id)}
      />
      {offersCandidates && (
        <CandidateChips
          displayName={displayName}
          candidateIds={candidateIds}
          onSelect={(nameDay) => onChooseCandidate(contact, nameDay)}
          onShowMore={() => onOpen(id)}
        />
      )}
    </View>
  );
}

export default memo(MatchingRow);

import { useState } from "react";

import ListRow from "../../../shared/components/ListRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { showToast } from "../../../shared/stores/toastStore";
import { getSaintLabel } from "../../calendar/lib/labels";
import { findNameDay, listNameDaysOfGroup } from "../../calendar/lib/nameDays";
import { describeNameDays } from "../lib/linkLabels";
import CheckMark from "./CheckMark";

function listOptions(checkedIds, candidateIds) {
  const checkedNameDays = checkedIds.map(findNameDay);
  const groupNameDays = checkedNameDays.flatMap(({ nameGroupId }) =>
    listNameDaysOfGroup(nameGroupId),
  );
  return [...new Set([...candidateIds.map(findNameDay), ...groupNameDays, ...checkedNameDays])];
}

/**
 * The possible meanings of a contact's name and every feast of its checked names.
 * @prop {Function} onChange Receives the checked NameDay ids, of which there is at least one.
 */
export default function FeastChecklist({ checkedIds, candidateIds = [], onChange }) {
  const { language, strings } = useI18n();
  const { currentDate } = useLocalDay();
  // An unchecked row stays in the list, so that it can be checked again.
  const [initialIds] = useState(checkedIds);

  function toggleNameDay(nameDayId) {
    if (!checkedIds.includes(nameDayId)) {
      onChange([...checkedIds, nameDayId]);
    } else if (checkedIds.length > 1) {
      onChange(checkedIds.filter((id) => id !== nameDayId));
    } else {
      showToast(strings.contacts.lastFeast);
    }
  }

  return listOptions([...initialIds, ...checkedIds], candidateIds).map((nameDay) => (
    <ListRow
      key={nameDay.id}
      role="checkbox"
      aria-checked={checkedIds.includes(nameDay.id)}
      title={describeNameDays([nameDay], currentDate, language)}
      subtitle={getSaintLabel(nameDay, language)}
      leading={<CheckMark isChecked={checkedIds.includes(nameDay.id)} />}
      onPress={() => toggleNameDay(nameDay.id)}
    />
  ));
}

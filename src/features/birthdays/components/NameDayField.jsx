import { useDeferredValue, useState } from "react";
import { View } from "react-native";

import Chip from "../../../shared/components/Chip";
import { formatShortDayMonth } from "../../../shared/i18n/formatDate";
import { getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import NameDayPicker from "../../calendar/components/NameDayPicker";
import { getNameLabel } from "../../calendar/lib/labels";
import { findNameDay, getNameDayDate } from "../../calendar/lib/nameDays";
import { listNameDayCandidates } from "../lib/listNameDayCandidates";
import OptionalChoiceRow from "./OptionalChoiceRow";

/** Chooses the person's name day, with suggestions from their `name`. */
export default function NameDayField({ name, nameDayId, onChange }) {
  const { language, strings } = useI18n();
  const formStrings = strings.birthdays.form;
  const currentYear = getYear(useLocalDay().currentDate);
  const { englishNamesEnabled } = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const deferredName = useDeferredValue(name);
  const selectedNameDay = findNameDay(nameDayId);
  const suggestions =
    deferredName === "" ? [] : listNameDayCandidates(deferredName, { englishNamesEnabled });
  const likelyNameDay = selectedNameDay ?? suggestions[0];

  function describeNameDay(nameDay) {
    const date = getNameDayDate(nameDay, currentYear);
    return `${getNameLabel(nameDay, language)} · ${formatShortDayMonth(date, language)}`;
  }

  return (
    <View className="gap-1">
      <OptionalChoiceRow
        icon={selectedNameDay ? "calendar" : "calendar-outline"}
        label={formStrings.nameDay}
        description={selectedNameDay ? describeNameDay(selectedNameDay) : formStrings.noNameDay}
        hasValue={selectedNameDay !== undefined}
        clearLabel={formStrings.removeNameDay}
        onClear={() => onChange(null)}
        onPress={() => setIsPickerOpen(true)}
      />
      {!selectedNameDay && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((nameDay) => (
            <Chip
              key={nameDay.id}
              tone="accent"
              icon="add"
              label={describeNameDay(nameDay)}
              aria-label={formStrings.addNameDay(describeNameDay(nameDay))}
              onPress={() => onChange(nameDay.id)}
            />
          ))}
        </View>
      )}
      {isPickerOpen && (
        <NameDayPicker
          initialQuery={likelyNameDay ? getNameLabel(likelyNameDay, language) : ""}
          onSelect={(nameDay) => onChange(nameDay.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

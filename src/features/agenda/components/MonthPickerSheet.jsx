import { useState } from "react";
import { View } from "react-native";

import Chip from "../../../shared/components/Chip";
import IconButton from "../../../shared/components/IconButton";
import Sheet from "../../../shared/components/sheets/Sheet";
import Typography from "../../../shared/components/Typography";
import { createDate, getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { MAX_YEAR, MIN_YEAR } from "../../calendar/lib/supportedRange";

/** Picks any supported month. `monthStart` and the argument of `onSelect` are first dates. */
export default function MonthPickerSheet({ monthStart, onSelect, onClose }) {
  const { strings } = useI18n();
  const [year, setYear] = useState(getYear(monthStart));

  function renderYearButton(yearCount, icon, label) {
    const targetYear = Math.min(Math.max(year + yearCount, MIN_YEAR), MAX_YEAR);
    return (
      <IconButton
        icon={icon}
        size={20}
        label={label}
        disabled={targetYear === year}
        onPress={() => setYear(targetYear)}
      />
    );
  }

  function renderMonth(shortMonth, monthIndex) {
    const date = createDate(year, monthIndex + 1, 1);
    return (
      <View key={shortMonth} className="w-1/3 px-1">
        <Chip
          label={shortMonth}
          aria-label={strings.dates.months[monthIndex]}
          isSelected={date === monthStart}
          onPress={() => {
            onSelect(date);
            onClose();
          }}
        />
      </View>
    );
  }

  return (
    <Sheet title={strings.agenda.chooseMonth} onClose={onClose}>
      <View className="flex-row items-center">
        {renderYearButton(-10, "play-back-outline", strings.agenda.previousDecade)}
        {renderYearButton(-1, "chevron-back", strings.calendar.previousYear)}
        <View aria-live="polite" className="flex-1">
          <Typography variant="heading" className="text-center">
            {year}
          </Typography>
        </View>
        {renderYearButton(1, "chevron-forward", strings.calendar.nextYear)}
        {renderYearButton(10, "play-forward-outline", strings.agenda.nextDecade)}
      </View>
      <View className="-mx-1 flex-row flex-wrap">{strings.dates.shortMonths.map(renderMonth)}</View>
    </Sheet>
  );
}

import { View } from "react-native";

import Sheet from "../../../shared/components/sheets/Sheet";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { TONES } from "../../../shared/styles/tones";

/** A grid of the month names. Months are 1–12. */
export default function MonthSheet({ selectedMonth, onSelect, onClose }) {
  const { strings } = useI18n();
  const isLargeText = useIsLargeText();

  function renderMonth(monthName, monthIndex) {
    const month = monthIndex + 1;
    const { containerClass, contentColor } = TONES[month === selectedMonth ? "primary" : "neutral"];
    return (
      <View key={month} className={`p-0.5 ${isLargeText ? "w-full" : "w-[33.3%]"}`}>
        <Touchable
          role="radio"
          aria-checked={month === selectedMonth}
          className={`min-h-14 items-center justify-center rounded-button ${containerClass}`}
          onPress={() => onSelect(month)}
        >
          <Typography variant="label" color={contentColor} numberOfLines={1} adjustsFontSizeToFit>
            {monthName}
          </Typography>
        </Touchable>
      </View>
    );
  }

  return (
    <Sheet title={strings.birthdays.form.month} onClose={onClose}>
      <View role="radiogroup" className="-mx-1 flex-row flex-wrap">
        {strings.dates.months.map(renderMonth)}
      </View>
    </Sheet>
  );
}

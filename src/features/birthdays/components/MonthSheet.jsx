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
  const widthClass = isLargeText ? "w-full" : "w-[30%] min-w-[100px]";

  function renderMonth(monthName, monthIndex) {
    const month = monthIndex + 1;
    const { containerClass, contentColor } = TONES[month === selectedMonth ? "primary" : "neutral"];
    return (
      <Touchable
        key={month}
        role="radio"
        aria-checked={month === selectedMonth}
        className={`min-h-[52px] grow items-center justify-center rounded-button ${widthClass} ${containerClass}`}
        onPress={() => onSelect(month)}
      >
        <Typography variant="label" color={contentColor} numberOfLines={1} adjustsFontSizeToFit>
          {monthName}
        </Typography>
      </Touchable>
    );
  }

  return (
    <Sheet title={strings.birthdays.form.month} onClose={onClose}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {strings.dates.months.map(renderMonth)}
      </View>
    </Sheet>
  );
}

import { useState } from "react";
import { View } from "react-native";

import IconButton from "../../../shared/components/IconButton";
import OptionSheet from "../../../shared/components/sheets/OptionSheet";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSelectableYears } from "../hooks/useSelectedYear";

/**
 * Steps through the selectable years, or lists them in a sheet.
 * @prop {boolean} [hasNextDateOption] Adds a first option, null, for "the next date from today".
 */
export default function YearSelector({ year, hasNextDateOption = false, onSelect }) {
  const { calendar } = useI18n().strings;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    ...(hasNextDateOption ? [{ value: null, label: calendar.nextDateOption }] : []),
    ...useSelectableYears().map((value) => ({ value, label: String(value) })),
  ];
  const selectedIndex = options.findIndex(({ value }) => value === year);

  function renderArrow(option, icon, label) {
    return (
      <IconButton
        icon={icon}
        size={18}
        label={label}
        disabled={!option}
        onPress={() => onSelect(option.value)}
      />
    );
  }

  return (
    <View className="flex-row items-center">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-chip border border-border" />
      {renderArrow(options[selectedIndex - 1], "chevron-back", calendar.previousYear)}
      <Touchable
        aria-label={`${calendar.chooseYear}, ${options[selectedIndex].label}`}
        aria-live="polite"
        className="h-touch min-w-touch items-center justify-center"
        onPress={() => setIsSheetOpen(true)}
      >
        <Typography variant="label">{year ?? calendar.nextDate}</Typography>
      </Touchable>
      {renderArrow(options[selectedIndex + 1], "chevron-forward", calendar.nextYear)}
      {isSheetOpen && (
        <OptionSheet
          title={calendar.chooseYear}
          options={options}
          selectedValue={year}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

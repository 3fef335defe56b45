import { useState } from "react";
import { View } from "react-native";

import TextField from "../../../shared/components/TextField";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import MonthSheet from "./MonthSheet";
import SelectField from "./SelectField";

/** @prop {object} form From `useBirthdayForm`. */
export default function DayMonthFields({ form, dayInputRef }) {
  const { strings } = useI18n();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { values, changeValues, getErrorMessage } = form;

  function selectMonth(month) {
    changeValues({ month });
    setIsSheetOpen(false);
  }

  return (
    <View className={isLargeText ? "gap-4" : "flex-row gap-3"}>
      <TextField
        ref={dayInputRef}
        className={isLargeText ? "" : "flex-[2]"}
        label={strings.birthdays.form.day}
        placeholder="1–31"
        value={values.day}
        errorMessage={getErrorMessage("day")}
        inputMode="numeric"
        enterKeyHint="next"
        maxLength={2}
        onChangeText={(day) => changeValues({ day })}
        onSubmitEditing={() => setIsSheetOpen(true)}
      />
      <SelectField
        className={isLargeText ? "" : "flex-[3]"}
        label={strings.birthdays.form.month}
        placeholder={strings.birthdays.form.choose}
        value={values.month && strings.dates.months[values.month - 1]}
        errorMessage={getErrorMessage("month")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MonthSheet
          selectedMonth={values.month}
          onSelect={selectMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

import { useState } from "react";
import { Keyboard, View } from "react-native";

import Chip from "../../../shared/components/Chip";
import SearchField from "../../../shared/components/SearchField";
import StackScreen from "../../../shared/components/StackScreen";
import { getAnniversaryDate, getDayOfMonth, getMonth } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import YearSelector from "../../calendar/components/YearSelector";
import ResultList from "../components/ResultList";
import { usePeriod } from "../hooks/usePeriod";

export default function SearchScreen({ navigation }) {
  const { search } = useI18n().strings;
  const [query, setQuery] = useState("");
  const [period, setYear] = usePeriod();

  function openDateSearch() {
    const { currentDate, year } = period;
    const date =
      year && getAnniversaryDate(year, getMonth(currentDate), getDayOfMonth(currentDate));
    Keyboard.dismiss();
    navigation.navigate("SearchByDate", { date });
  }

  return (
    <StackScreen
      actions={
        <SearchField
          autoFocus
          label={search.fieldLabel}
          value={query}
          onChangeText={setQuery}
          className="mr-3 flex-1"
        />
      }
    >
      <ResultList
        query={query.trim()}
        period={period}
        header={
          <View className="flex-row flex-wrap items-center justify-between gap-x-1">
            <Chip
              tone="accent"
              icon="calendar-outline"
              label={search.byDate}
              onPress={openDateSearch}
            />
            <YearSelector hasNextDateOption year={period.year} onSelect={setYear} />
          </View>
        }
      />
    </StackScreen>
  );
}

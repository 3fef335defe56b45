import { useMemo, useState } from "react";
import { FlatList, View } from "react-native";

import Chip from "../../../shared/components/Chip";
import SegmentedChoice from "../../../shared/components/SegmentedChoice";
import TabScreen from "../../../shared/components/TabScreen";
import { getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import EasterCard from "../components/EasterCard";
import ObservanceRow from "../components/ObservanceRow";
import YearSelector from "../components/YearSelector";
import { useSelectedYear } from "../hooks/useSelectedYear";
import { listPublicHolidays } from "../lib/holidays";
import { listWorldDays } from "../lib/worldDays";

const LIST_FUNCTION_BY_SEGMENT = { publicHolidays: listPublicHolidays, worldDays: listWorldDays };
const PUBLIC_HOLIDAY_COUNT = 12;

export default function HolidaysScreen() {
  const { strings } = useI18n();
  const { currentDate } = useLocalDay();
  const [selectedYear, setSelectedYear] = useSelectedYear();
  const [segment, setSegment] = useState("publicHolidays");
  const [isPastExpanded, setIsPastExpanded] = useState(false);

  const year = selectedYear ?? getYear(currentDate);
  const observances = useMemo(() => LIST_FUNCTION_BY_SEGMENT[segment](year), [segment, year]);
  const futureObservances = observances.filter(({ date }) => date >= currentDate);
  const pastCount = observances.length - futureObservances.length;
  // Late in the year, a hundred past world days would precede the next one.
  const isPastCollapsible =
    segment === "worldDays" && pastCount > 0 && futureObservances.length > 0;

  return (
    <TabScreen
      overline={strings.calendar.country}
      title={strings.common.tabs.Holidays}
      actions={<YearSelector year={year} onSelect={setSelectedYear} />}
    >
      <FlatList
        data={isPastCollapsible && !isPastExpanded ? futureObservances : observances}
        renderItem={({ item }) => (
          <ObservanceRow
            observance={item}
            isNext={year === getYear(currentDate) && item.date === futureObservances[0]?.date}
          />
        )}
        initialNumToRender={PUBLIC_HOLIDAY_COUNT}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <EasterCard year={year} />
            <SegmentedChoice
              options={Object.keys(LIST_FUNCTION_BY_SEGMENT).map((value) => ({
                value,
                label: strings.calendar[value],
              }))}
              selectedValue={segment}
              onSelect={setSegment}
            />
            {isPastCollapsible && (
              <Chip
                tone="outline"
                icon={isPastExpanded ? "chevron-up" : "chevron-down"}
                label={strings.calendar.showPast(pastCount)}
                aria-expanded={isPastExpanded}
                onPress={() => setIsPastExpanded(!isPastExpanded)}
              />
            )}
          </View>
        }
        contentContainerClassName="px-margin pb-4"
      />
    </TabScreen>
  );
}

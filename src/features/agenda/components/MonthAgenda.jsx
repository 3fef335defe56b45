import { useState } from "react";
import { FlatList, View } from "react-native";

import Divider from "../../../shared/components/Divider";
import SkeletonRows from "../../../shared/components/SkeletonRows";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import CelebrantRow from "../../greetings/components/CelebrantRow";
import { useAgenda } from "../hooks/useAgenda";
import { getMonthRange, getOffsetMonthStart } from "../lib/monthGrid";
import MarkerLegend from "./MarkerLegend";
import MonthGrid from "./MonthGrid";
import MonthToolbar from "./MonthToolbar";
import ReadErrorNotices from "./ReadErrorNotices";
import SelectedDayPanel from "./SelectedDayPanel";
import SwipeArea from "./SwipeArea";

/**
 * A month grid above everything on its selected day.
 * @prop {string} [initialDate] Without one, the selection follows the current date.
 */
export default function MonthAgenda({ initialDate = null }) {
  const { currentDate } = useLocalDay();
  const [pickedDate, setPickedDate] = useState(initialDate);
  const selectedDate = pickedDate ?? currentDate;
  const { startDate, dayCount } = getMonthRange(selectedDate);
  const { days, isLoading } = useAgenda(startDate, dayCount);
  const selectedDay = days.find(({ date }) => date === selectedDate);

  function selectMonth(monthStart) {
    setPickedDate(monthStart === getMonthRange(currentDate).startDate ? null : monthStart);
  }

  function createMonthHandler(monthCount) {
    const monthStart = getOffsetMonthStart(selectedDate, monthCount);
    return monthStart ? () => selectMonth(monthStart) : undefined;
  }

  const monthHandlers = { onPrevious: createMonthHandler(-1), onNext: createMonthHandler(1) };
  return (
    <FlatList
      data={selectedDay.celebrants}
      keyExtractor={(celebrant) => celebrant.personId}
      renderItem={({ item }) => <CelebrantRow celebrant={item} />}
      ListHeaderComponent={
        <View>
          <ReadErrorNotices />
          <MonthToolbar
            monthStart={startDate}
            onSelectMonth={selectMonth}
            onToday={selectedDate === currentDate ? undefined : () => setPickedDate(null)}
            {...monthHandlers}
          />
          <View className="-mx-4">
            <SwipeArea testID="month-swipe" {...monthHandlers}>
              <MonthGrid days={days} selectedDate={selectedDate} onSelect={setPickedDate} />
            </SwipeArea>
          </View>
          <MarkerLegend />
          <Divider className="pt-3" />
          <SelectedDayPanel day={selectedDay} />
        </View>
      }
      ListEmptyComponent={isLoading ? <SkeletonRows rowCount={1} /> : null}
      windowSize={5}
      contentContainerClassName="px-margin pb-4"
    />
  );
}

import { FlatList, View } from "react-native";

import Divider from "../../../shared/components/Divider";
import Pill from "../../../shared/components/Pill";
import { formatMonth } from "../../../shared/i18n/formatDate";
import { getDayOfMonth } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useAgenda } from "../hooks/useAgenda";
import AgendaDayRow from "./AgendaDayRow";
import ReadErrorNotices from "./ReadErrorNotices";

const DAY_COUNT = 30;

export default function UpcomingList() {
  const { language } = useI18n();
  const { days } = useAgenda(useLocalDay().currentDate, DAY_COUNT);

  function renderDay({ item: day, index }) {
    const startsMonth = index === 0 || getDayOfMonth(day.date) === 1;
    return (
      <>
        {startsMonth && (
          <View className={`flex-row ${index === 0 ? "pt-1" : "pt-4"}`}>
            <Pill label={formatMonth(day.date, language)} />
          </View>
        )}
        <AgendaDayRow day={day} />
      </>
    );
  }

  return (
    <FlatList
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={renderDay}
      ListHeaderComponent={ReadErrorNotices}
      ItemSeparatorComponent={Divider}
      contentContainerClassName="px-margin pb-4"
    />
  );
}

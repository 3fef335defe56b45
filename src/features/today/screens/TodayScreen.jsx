import { FlatList } from "react-native";

import SkeletonRows from "../../../shared/components/SkeletonRows";
import TabScreen from "../../../shared/components/TabScreen";
import { formatDayMonth, formatWeekday } from "../../../shared/i18n/formatDate";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useAgenda } from "../../agenda/hooks/useAgenda";
import CelebrantRow from "../../greetings/components/CelebrantRow";
import NextDays from "../components/NextDays";
import TodayOverview from "../components/TodayOverview";

const NEXT_DAY_COUNT = 7;

export default function TodayScreen() {
  const { language } = useI18n();
  const { currentDate } = useLocalDay();
  const { days, isLoading } = useAgenda(currentDate, 1 + NEXT_DAY_COUNT);
  const [today, ...nextDays] = days;
  return (
    <TabScreen
      overline={formatWeekday(currentDate, language)}
      title={formatDayMonth(currentDate, language)}
    >
      <FlatList
        data={today.celebrants}
        keyExtractor={(celebrant) => celebrant.personId}
        renderItem={({ item }) => <CelebrantRow celebrant={item} />}
        ListHeaderComponent={<TodayOverview days={days} />}
        ListEmptyComponent={isLoading ? <SkeletonRows rowCount={2} /> : null}
        ListFooterComponent={<NextDays days={nextDays} />}
        contentContainerClassName="px-margin pb-4"
      />
    </TabScreen>
  );
}

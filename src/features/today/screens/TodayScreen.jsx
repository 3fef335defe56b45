import { FlatList } from "react-native";

import SkeletonRows from "../../../shared/components/SkeletonRows";
import TabScreen from "../../../shared/components/TabScreen";
import { formatDayMonth, formatWeekday } from "../../../shared/i18n/formatDate";
import { addDays } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useAgenda } from "../../agenda/hooks/useAgenda";
import CelebrantRow from "../../greetings/components/CelebrantRow";
import TodayActions from "../components/TodayActions";
import TodayFooter from "../components/TodayFooter";
import TodayOverview from "../components/TodayOverview";

/** Yesterday, today and the next 7 days. */
const DAY_COUNT = 9;

export default function TodayScreen() {
  const { language } = useI18n();
  const { currentDate } = useLocalDay();
  const { days, isLoading } = useAgenda(addDays(currentDate, -1), DAY_COUNT);
  const [yesterday, today, ...nextDays] = days;
  return (
    <TabScreen
      overline={formatWeekday(currentDate, language)}
      title={formatDayMonth(currentDate, language)}
      actions={<TodayActions />}
    >
      <FlatList
        data={today.celebrants}
        keyExtractor={(celebrant) => celebrant.personId}
        renderItem={({ item }) => <CelebrantRow celebrant={item} />}
        ListHeaderComponent={
          <TodayOverview today={today} nextDays={nextDays} isLoading={isLoading} />
        }
        ListEmptyComponent={isLoading ? <SkeletonRows rowCount={2} /> : null}
        ListFooterComponent={<TodayFooter yesterday={yesterday} nextDays={nextDays} />}
        windowSize={5}
        contentContainerClassName="px-margin pb-4"
      />
    </TabScreen>
  );
}

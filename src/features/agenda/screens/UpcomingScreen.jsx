import TabScreen from "../../../shared/components/TabScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import UpcomingList from "../components/UpcomingList";

export default function UpcomingScreen() {
  const { strings } = useI18n();
  return (
    <TabScreen overline={strings.agenda.upcomingOverline} title={strings.common.tabs.Upcoming}>
      <UpcomingList />
    </TabScreen>
  );
}

import { useState } from "react";

import Chip from "../../../shared/components/Chip";
import TabScreen from "../../../shared/components/TabScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import MonthAgenda from "../components/MonthAgenda";
import UpcomingList from "../components/UpcomingList";

export default function UpcomingScreen() {
  const { agenda, common } = useI18n().strings;
  const [isMonthShown, setIsMonthShown] = useState(false);
  return (
    <TabScreen
      overline={isMonthShown ? agenda.monthOverline : agenda.upcomingOverline}
      title={common.tabs.Upcoming}
      actions={
        <Chip
          tone="outline"
          icon={isMonthShown ? "list-outline" : "grid-outline"}
          label={isMonthShown ? agenda.listView : agenda.monthView}
          onPress={() => setIsMonthShown(!isMonthShown)}
        />
      }
    >
      {isMonthShown ? <MonthAgenda /> : <UpcomingList />}
    </TabScreen>
  );
}

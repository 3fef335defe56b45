import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import UpcomingScreen from "../../features/agenda/screens/UpcomingScreen";
import BirthdaysScreen from "../../features/birthdays/screens/BirthdaysScreen";
import HolidaysScreen from "../../features/calendar/screens/HolidaysScreen";
import SettingsScreen from "../../features/settings/screens/SettingsScreen";
import TodayScreen from "../../features/today/screens/TodayScreen";
import { useI18n } from "../../shared/providers/I18nProvider";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const TABS = [
  { name: "Today", icon: "today", component: TodayScreen },
  { name: "Upcoming", icon: "calendar", component: UpcomingScreen },
  { name: "Holidays", icon: "flag", component: HolidaysScreen },
  { name: "Birthdays", icon: "gift", component: BirthdaysScreen },
  { name: "Settings", icon: "settings", component: SettingsScreen },
];

export default function TabNavigator() {
  const { strings } = useI18n();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ icon, title: strings.common.tabs[name] }}
        />
      ))}
    </Tab.Navigator>
  );
}

import { createNativeStackNavigator } from "@react-navigation/native-stack";

import astronomyRoutes from "../../features/astronomy/routes";
import backupRoutes from "../../features/backup/routes";
import birthdaysRoutes from "../../features/birthdays/routes";
import contactsRoutes from "../../features/contacts/routes";
import greetingsRoutes from "../../features/greetings/routes";
import remindersRoutes from "../../features/reminders/routes";
import searchRoutes from "../../features/search/routes";
import settingsRoutes from "../../features/settings/routes";
import widgetRoutes from "../../features/widget/routes";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs: TabNavigator,
  ...astronomyRoutes,
  ...backupRoutes,
  ...birthdaysRoutes,
  ...contactsRoutes,
  ...greetingsRoutes,
  ...remindersRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...widgetRoutes,
};

export default function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

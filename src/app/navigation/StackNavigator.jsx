import { createNativeStackNavigator } from "@react-navigation/native-stack";

import astronomyRoutes from "../../features/astronomy/routes";
import birthdaysRoutes from "../../features/birthdays/routes";
import contactsRoutes from "../../features/contacts/routes";
import greetingsRoutes from "../../features/greetings/routes";
import searchRoutes from "../../features/search/routes";
import settingsRoutes from "../../features/settings/routes";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs: TabNavigator,
  ...astronomyRoutes,
  ...birthdaysRoutes,
  ...contactsRoutes,
  ...greetingsRoutes,
  ...searchRoutes,
  ...settingsRoutes,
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

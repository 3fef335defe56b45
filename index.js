import "./global.css";

import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import App from "./src/app/App";
import { runWidgetTask } from "./src/features/widget/lib/runWidgetTask";
import { reportUncaughtErrors } from "./src/services/crashReporter/reportUncaughtErrors";
import { createDeviceServices } from "./src/services/createDeviceServices";

const services = createDeviceServices();

reportUncaughtErrors(services.crashReporter);
SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);

if (services.widgets.isSupported) {
  services.widgets.registerTask((draw) => runWidgetTask(services, draw));
}

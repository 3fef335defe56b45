import "./global.css";

import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import App from "./src/app/App";
import { createDeviceServices } from "./src/services/createDeviceServices";

const services = createDeviceServices();

SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);

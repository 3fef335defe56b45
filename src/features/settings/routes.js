import AboutScreen from "./screens/AboutScreen";
import CrashLogScreen from "./screens/CrashLogScreen";

export default { About: AboutScreen, CrashLog: CrashLogScreen };

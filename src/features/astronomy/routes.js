import SunMoonScreen from "./screens/SunMoonScreen";

export default { SunMoon: SunMoonScreen };

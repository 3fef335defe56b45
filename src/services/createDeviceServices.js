import { clock } from "./clock";
import { contacts } from "./contacts";
import { createCrashReporter } from "./crashReporter/createCrashReporter";
import { haptics } from "./haptics";
import { linking } from "./linking";
import { locale } from "./locale";
import { location } from "./location";
import { sharing } from "./sharing";
import { storage } from "./storage";

export function createDeviceServices() {
  return {
    clock,
    contacts,
    crashReporter: createCrashReporter({ storage, clock }),
    haptics,
    linking,
    locale,
    location,
    sharing,
    storage,
  };
}

import { clock } from "./clock";
import { contacts } from "./contacts";
import { createCrashReporter } from "./crashReporter/createCrashReporter";
import { files } from "./files";
import { haptics } from "./haptics";
import { linking } from "./linking";
import { locale } from "./locale";
import { location } from "./location";
import { notifications } from "./notifications";
import { sharing } from "./sharing";
import { storage } from "./storage";
import TimePicker from "./TimePicker";
import { widgets } from "./widgets";

export function createDeviceServices() {
  return {
    clock,
    contacts,
    crashReporter: createCrashReporter({ storage, clock }),
    files,
    haptics,
    linking,
    locale,
    location,
    notifications,
    sharing,
    storage,
    TimePicker,
    widgets,
  };
}

import { clock } from "./clock";
import { contacts } from "./contacts";
import { linking } from "./linking";
import { locale } from "./locale";
import { storage } from "./storage";

export function createDeviceServices() {
  return { clock, contacts, linking, locale, storage };
}

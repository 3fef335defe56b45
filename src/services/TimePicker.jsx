import { Platform } from "react-native";

import AndroidTimePicker from "./pickers/AndroidTimePicker";
import IosTimePicker from "./pickers/IosTimePicker";

/**
 * The platform's time picker. Render it to open it.
 * @prop {string} title
 * @prop {string} time The initial `HH:mm`.
 * @prop {Function} onSelect Receives the confirmed `HH:mm`.
 * @prop {Function} onClose Follows confirming and cancelling. Must stop rendering the picker.
 */
export default function TimePicker(props) {
  return Platform.OS === "android" ? (
    <AndroidTimePicker {...props} />
  ) : (
    <IosTimePicker {...props} />
  );
}

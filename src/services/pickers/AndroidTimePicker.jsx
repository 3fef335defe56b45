import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import { useI18n } from "../../shared/providers/I18nProvider";
import { useServices } from "../../shared/providers/ServicesProvider";
import { convertInstantToTime, convertTimeToInstant, PICKER_TIME_ZONE } from "./pickerTime";

/** The system's clock dialog. The library's own component would reset it on each render. */
export default function AndroidTimePicker({ time, onSelect, onClose }) {
  const { strings } = useI18n();
  const { crashReporter } = useServices();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "time",
      value: convertTimeToInstant(time),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      positiveButton: { label: strings.common.save },
      negativeButton: { label: strings.common.cancel },
      onValueChange(_event, instant) {
        onSelect(convertInstantToTime(instant));
        onClose();
      },
      onDismiss: onClose,
      onError(error) {
        crashReporter.report(error);
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss("time");
    };
  }, []);

  return null;
}

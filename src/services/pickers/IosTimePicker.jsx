import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { View } from "react-native";

import { convertInstantToTime, convertTimeToInstant, PICKER_TIME_ZONE } from "./pickerTime";
import TimeSheet from "./TimeSheet";

/** The system's time wheels, in a sheet. */
export default function IosTimePicker({ time, ...sheetProps }) {
  const [draftTime, setDraftTime] = useState(time);
  return (
    <TimeSheet draftTime={draftTime} {...sheetProps}>
      <View className="items-center">
        <DateTimePicker
          mode="time"
          display="spinner"
          value={convertTimeToInstant(draftTime)}
          timeZoneName={PICKER_TIME_ZONE}
          onValueChange={(_event, instant) => setDraftTime(convertInstantToTime(instant))}
        />
      </View>
    </TimeSheet>
  );
}

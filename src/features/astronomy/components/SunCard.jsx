import { useMemo } from "react";
import { View } from "react-native";

import Card from "../../../shared/components/Card";
import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useCurrentInstant } from "../hooks/useCurrentInstant";
import { getDaylightProgress } from "../lib/daylightProgress";
import { formatDuration, formatEventTime } from "../lib/formatting";
import { classifyMissingEvents } from "../lib/missingEvents";
import { getSunTimes } from "../lib/sun";
import LabeledValue from "./LabeledValue";
import SunArc from "./SunArc";

export default function SunCard({ day }) {
  const { strings } = useI18n();
  const { astronomy } = strings;
  const isLargeText = useIsLargeText();
  const now = useCurrentInstant();
  const sunTimes = useMemo(() => getSunTimes(day), [day]);
  const { sunrise, sunset, dayLengthMs } = sunTimes;
  const missingEvents = classifyMissingEvents(sunrise, sunset, dayLengthMs);

  const dayLength = (
    <LabeledValue
      label={astronomy.dayLength}
      value={formatDuration(dayLengthMs, strings)}
      variant="title"
      className="items-center pb-2.5"
    />
  );
  return (
    <Card className="gap-2.5 pt-2">
      <SunArc progress={dayLengthMs > 0 ? getDaylightProgress(now, day, sunTimes) : null}>
        {!isLargeText && dayLength}
      </SunArc>
      <View className="flex-row flex-wrap justify-between gap-2">
        <LabeledValue
          label={astronomy.sunrise}
          value={formatEventTime(sunrise, day) ?? astronomy.noEvent}
        />
        <LabeledValue
          label={astronomy.sunset}
          value={formatEventTime(sunset, day) ?? astronomy.noEvent}
          className="items-end"
        />
      </View>
      {isLargeText && dayLength}
      {missingEvents && (
        <Typography variant="caption" color="textSecondary">
          {astronomy.sunNotes[missingEvents]}
        </Typography>
      )}
    </Card>
  );
}

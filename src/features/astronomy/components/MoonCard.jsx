import { useMemo } from "react";
import { View } from "react-native";

import Card from "../../../shared/components/Card";
import Divider from "../../../shared/components/Divider";
import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { formatShortDayMonth } from "../../../shared/i18n/formatDate";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { formatEventTime, formatPercentage } from "../lib/formatting";
import { getMoonDetails } from "../lib/moonDetails";
import LabeledValue from "./LabeledValue";
import MoonDisc from "./MoonDisc";

export default function MoonCard({ day }) {
  const { language, strings } = useI18n();
  const { astronomy } = strings;
  const isLargeText = useIsLargeText();
  const moon = useMemo(() => getMoonDetails(day), [day]);
  return (
    <Card className="gap-3.5">
      <View className={isLargeText ? "gap-2" : "flex-row items-center gap-4"}>
        <MoonDisc
          size={82}
          phase={moon.phase}
          illumination={moon.illumination}
          latitude={day.latitude}
        />
        <View accessible className="shrink">
          <Typography variant="heading">{astronomy.phaseNames[moon.phaseName]}</Typography>
          <Typography variant="caption" color="textSecondary">
            {astronomy.illumination(formatPercentage(moon.illumination))}
          </Typography>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <LabeledValue
          label={astronomy.moonrise}
          spokenLabel={astronomy.moonriseSpoken}
          value={formatEventTime(moon.moonrise, day) ?? astronomy.noEvent}
        />
        <LabeledValue
          label={astronomy.moonset}
          spokenLabel={astronomy.moonsetSpoken}
          value={formatEventTime(moon.moonset, day) ?? astronomy.noEvent}
        />
        <LabeledValue
          label={astronomy.nextFullMoon}
          value={formatShortDayMonth(moon.fullMoonDate, language)}
        />
      </View>
      {moon.missingEvents && (
        <Typography variant="caption" color="textSecondary">
          {astronomy.moonNotes[moon.missingEvents]}
        </Typography>
      )}
    </Card>
  );
}

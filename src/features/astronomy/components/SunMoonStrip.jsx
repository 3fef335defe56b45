import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { View } from "react-native";

import Icon from "../../../shared/components/Icon";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useObservation } from "../hooks/useObservation";
import { getDaySummary } from "../lib/daySummary";
import { formatPercentage } from "../lib/formatting";
import MoonDisc from "./MoonDisc";
import StripItem from "./StripItem";

/** Today's sunrise, sunset and moon, as a button that opens Sun & Moon. */
export default function SunMoonStrip() {
  const navigation = useNavigation();
  const { astronomy } = useI18n().strings;
  const { locationLabel, day } = useObservation(useLocalDay().currentDate);
  const summary = useMemo(() => getDaySummary(day), [day]);

  const sunrise = summary.sunriseTime ?? astronomy.noEvent;
  const sunset = summary.sunsetTime ?? astronomy.noEvent;
  const polarLabel = astronomy.polarLabels[summary.missingSunEvents];
  const percentage = formatPercentage(summary.moon.illumination);
  const timeZoneLabel = day.clockOffsetMs === 0 ? null : astronomy.localTime(locationLabel);
  const spokenParts = [
    astronomy.title,
    timeZoneLabel ?? locationLabel,
    polarLabel ?? `${astronomy.sunrise} ${sunrise}, ${astronomy.sunset} ${sunset}`,
    astronomy.illuminationSpoken(percentage),
  ];
  return (
    <Touchable
      aria-label={spokenParts.join(", ")}
      onPress={() => navigation.navigate("SunMoon")}
      className="min-h-touch flex-row items-center gap-6 rounded-card bg-surface px-4 py-2"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          {polarLabel ? (
            <StripItem text={polarLabel}>
              <Icon name="sunny-outline" size={20} color="birthday" />
            </StripItem>
          ) : (
            <>
              <StripItem text={sunrise}>
                <Icon name="sunny-outline" size={20} color="birthday" />
              </StripItem>
              <StripItem text={sunset}>
                <Icon name="partly-sunny-outline" size={20} color="birthday" />
              </StripItem>
            </>
          )}
          <StripItem text={percentage}>
            <MoonDisc size={18} latitude={day.latitude} {...summary.moon} />
          </StripItem>
        </View>
        {timeZoneLabel && (
          <Typography variant="caption" color="textSecondary">
            {timeZoneLabel}
          </Typography>
        )}
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

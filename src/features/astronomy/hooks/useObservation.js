import { useMemo } from "react";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import { getCityLabel } from "../lib/cities";
import { createObservationDay } from "../lib/observationDay";
import { resolveLocation } from "../lib/resolveLocation";
import { useDevicePosition } from "./useDevicePosition";

/** Returns the best `location` known so far, its label, and the civil `day` of `date` there. */
export function useObservation(date) {
  const { language, strings } = useI18n();
  const { timeZone: phoneTimeZone } = useLocalDay();
  const settings = useSettings();
  const device = useDevicePosition(settings.locationMode !== "manual");
  const location = resolveLocation(settings, device);

  const { latitude, longitude, timeZone, cityName } = location;
  const locationLabel =
    cityName === null ? strings.astronomy.myLocation : getCityLabel(cityName, language);
  const day = useMemo(
    () => createObservationDay(date, { latitude, longitude, timeZone }, phoneTimeZone),
    [date, latitude, longitude, timeZone, phoneTimeZone],
  );
  return { location, locationLabel, day };
}

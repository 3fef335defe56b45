import { useState } from "react";
import { ScrollView, View } from "react-native";

import Chip from "../../../shared/components/Chip";
import StackScreen from "../../../shared/components/StackScreen";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import CityPicker from "../components/CityPicker";
import DayStepper from "../components/DayStepper";
import FallbackNotice from "../components/FallbackNotice";
import MoonCard from "../components/MoonCard";
import SunCard from "../components/SunCard";
import TimeZoneNotice from "../components/TimeZoneNotice";
import { useObservation } from "../hooks/useObservation";
import { useSelectDeviceLocation } from "../hooks/useSelectDeviceLocation";

// A longer name does not fit beside the title on a 320 dp screen.
const MAX_HEADER_LABEL_LENGTH = 12;

export default function SunMoonScreen() {
  const { strings } = useI18n();
  const { currentDate } = useLocalDay();
  const isLargeText = useIsLargeText();
  const selectDeviceLocation = useSelectDeviceLocation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // null follows the current date past midnight.
  const [selectedDate, setSelectedDate] = useState(null);
  const { location, locationLabel, day } = useObservation(selectedDate ?? currentDate);

  const isChipInHeader = !isLargeText && locationLabel.length <= MAX_HEADER_LABEL_LENGTH;
  const locationChip = (
    <View className={isChipInHeader ? "pl-2 pr-3" : "items-center px-margin"}>
      <Chip
        icon="location-outline"
        tone="outline"
        label={locationLabel}
        aria-label={`${strings.astronomy.location}, ${locationLabel}`}
        onPress={() => setIsPickerOpen(true)}
      />
    </View>
  );
  return (
    <StackScreen title={strings.astronomy.title} actions={isChipInHeader && locationChip}>
      <ScrollView>
        {!isChipInHeader && locationChip}
        <DayStepper
          date={day.date}
          currentDate={currentDate}
          onChange={(date) => setSelectedDate(date === currentDate ? null : date)}
        />
        <View className="gap-3 px-margin pb-4 pt-1">
          {day.clockOffsetMs !== 0 && (
            <TimeZoneNotice locationLabel={locationLabel} clockOffsetMs={day.clockOffsetMs} />
          )}
          <SunCard day={day} />
          <MoonCard day={day} />
          {location.fallbackReason && (
            <FallbackNotice
              location={location}
              onChooseCity={() => setIsPickerOpen(true)}
              onLocate={selectDeviceLocation}
            />
          )}
        </View>
      </ScrollView>
      {isPickerOpen && (
        <CityPicker
          selectedCityName={location.cityName}
          onLocate={selectDeviceLocation}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </StackScreen>
  );
}

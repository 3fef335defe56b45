import { View } from "react-native";

import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import DayMarker from "./DayMarker";

/** Hidden from screen readers, because each cell of the grid names its own markers. */
export default function MarkerLegend() {
  const { strings } = useI18n();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3.5 pt-1">
      {Object.entries(strings.agenda.markers).map(([type, label]) => (
        <View key={type} className="flex-row items-center gap-1.5">
          <DayMarker type={type} />
          <Typography variant="caption" color="textSecondary">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

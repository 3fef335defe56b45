import { useMemo, useState } from "react";
import { View } from "react-native";

import Chip from "../../../shared/components/Chip";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import ObservancePills from "../../agenda/components/ObservancePills";
import { listAllNames } from "../../agenda/lib/dayNames";
import { getSaintLabel } from "../../calendar/lib/labels";

const HEADLINE_NAME_COUNT = 2;

export default function TodayNames({ day }) {
  const { language, strings } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const labels = useMemo(
    () => listAllNames(day.nameDays, language).map(({ label }) => label),
    [day.nameDays, language],
  );
  const otherLabels = labels.slice(HEADLINE_NAME_COUNT);
  const saints = day.feasts.map((feast) => getSaintLabel(feast, language)).join(" · ");

  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Typography variant={labels.length > 0 ? "display" : "title"}>
          {labels.slice(0, HEADLINE_NAME_COUNT).join(", ") || saints}
        </Typography>
        {otherLabels.length > 0 && (
          <Chip
            tone="outline"
            label={isExpanded ? "−" : `+${otherLabels.length}`}
            aria-label={
              isExpanded ? strings.today.fewerNames : strings.today.moreNames(otherLabels.length)
            }
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {isExpanded && (
        <Typography weight="medium" className="pb-2">
          {otherLabels.join(", ")}
        </Typography>
      )}
      {labels.length > 0 && (
        <Typography weight="medium" color="textSecondary">
          {saints}
        </Typography>
      )}
      <ObservancePills day={day} />
    </View>
  );
}

import { View } from "react-native";

import Typography from "../../../shared/components/Typography";
import {
  formatFullDate,
  formatRelativeDate,
  formatWeekdayDate,
} from "../../../shared/i18n/formatDate";
import { getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { getSaintLabel } from "../../calendar/lib/labels";
import { listAllNames } from "../lib/dayNames";
import NameChips from "./NameChips";
import ObservancePills from "./ObservancePills";

const INITIAL_NAME_COUNT = 5;

/** The date, feasts, observances and names of one `day` of `buildAgenda`. */
export default function SelectedDayPanel({ day }) {
  const { language } = useI18n();
  const { currentDate } = useLocalDay();
  const [mainSaint, ...otherSaints] = day.feasts.map((feast) => getSaintLabel(feast, language));
  return (
    <View className="gap-1.5 pt-3">
      <View accessible>
        <Typography variant="caption" color="textSecondary">
          {getYear(day.date) === getYear(currentDate)
            ? `${formatWeekdayDate(day.date, language)} · ${formatRelativeDate(day.date, currentDate, language)}`
            : formatFullDate(day.date, language)}
        </Typography>
        <Typography variant="heading">{mainSaint}</Typography>
        {otherSaints.length > 0 && (
          <Typography variant="label" weight="medium" color="textSecondary">
            {otherSaints.join(" · ")}
          </Typography>
        )}
        <ObservancePills day={day} />
      </View>
      <NameChips
        key={day.date}
        names={listAllNames(day.nameDays, language)}
        year={getYear(day.date)}
        initialCount={INITIAL_NAME_COUNT}
      />
    </View>
  );
}

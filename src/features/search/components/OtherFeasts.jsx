import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import Icon from "../../../shared/components/Icon";
import ListRow from "../../../shared/components/ListRow";
import { formatFullDate, formatWeekday } from "../../../shared/i18n/formatDate";
import { getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import DayMonthBadge from "../../calendar/components/DayMonthBadge";
import { compareByDate } from "../../calendar/lib/compareByDate";
import { getSaintLabel } from "../../calendar/lib/labels";
import { listNameDaysOfGroup } from "../../calendar/lib/nameDays";
import { getFeastDate } from "../lib/occurrenceDate";
import SectionLabel from "./SectionLabel";

/** The feasts of the name group of `nameDay` other than its own, by date. */
export default function OtherFeasts({ nameDay, name, period }) {
  const { language, strings } = useI18n();
  const navigation = useNavigation();
  const { nameDetail } = strings.search;
  const feasts = listNameDaysOfGroup(nameDay.nameGroupId)
    .filter(({ id }) => id !== nameDay.id)
    .map((feast) => ({ ...feast, date: getFeastDate(feast, period) }))
    .sort(compareByDate);

  function renderFeast(feast) {
    const title = getSaintLabel(feast, language);
    const notes = feast.isPrimary ? [nameDetail.usualFeast] : [];
    return (
      <ListRow
        key={feast.id}
        aria-label={[title, formatFullDate(feast.date, language), ...notes].join(", ")}
        title={title}
        subtitle={[formatWeekday(feast.date, language), getYear(feast.date), ...notes].join(" · ")}
        leading={<DayMonthBadge date={feast.date} color={feast.isPrimary ? "accent" : undefined} />}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        onPress={() =>
          navigation.push("NameDetail", { nameDayId: feast.id, name, year: period.year })
        }
      />
    );
  }

  if (feasts.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionLabel label={nameDetail.otherFeasts} />
      {feasts.map(renderFeast)}
    </View>
  );
}

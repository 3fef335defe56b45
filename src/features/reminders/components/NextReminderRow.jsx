import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import { formatFullDate } from "../../../shared/i18n/formatDate";
import { countDaysBetween, getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { formatReminderDay } from "../lib/formatReminderDay";
import { useScheduleStatus } from "../queries/scheduleQueries";

export default function NextReminderRow() {
  const { language, strings } = useI18n();
  const { currentDate } = useLocalDay();
  const scheduleStatus = useScheduleStatus();

  if (scheduleStatus?.isError) {
    return null;
  }

  function getDescription() {
    if (!scheduleStatus) {
      return strings.common.loading;
    }
    if (!scheduleStatus.nextReminder) {
      return strings.reminders.noNextReminder;
    }
    const { date, time } = scheduleStatus.nextReminder;
    const day =
      getYear(date) === getYear(currentDate)
        ? formatReminderDay(date, countDaysBetween(currentDate, date), language)
        : formatFullDate(date, language);
    return `${day}, ${time}`;
  }

  return (
    <PreferenceRow
      icon="alarm-outline"
      label={strings.reminders.nextReminder}
      description={getDescription()}
    />
  );
}

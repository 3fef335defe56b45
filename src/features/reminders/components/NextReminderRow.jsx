import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import { countDaysBetween } from "../../../shared/lib/dates";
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
    return `${formatReminderDay(date, countDaysBetween(currentDate, date), language)}, ${time}`;
  }

  return (
    <PreferenceRow
      icon="alarm-outline"
      label={strings.reminders.nextReminder}
      description={getDescription()}
    />
  );
}

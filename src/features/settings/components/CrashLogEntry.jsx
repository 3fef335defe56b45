import Card from "../../../shared/components/Card";
import Typography from "../../../shared/components/Typography";
import { formatWeekdayDate } from "../../../shared/i18n/formatDate";
import { getLocalDateTime } from "../../../shared/lib/timeZone";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { formatErrorTitle } from "../lib/formatCrashLog";

export default function CrashLogEntry({ entry }) {
  const { language } = useI18n();
  const { date, time } = getLocalDateTime(new Date(entry.time), useLocalDay().timeZone);
  return (
    <Card accessible className="mb-3">
      <Typography variant="caption" color="textSecondary">
        {formatWeekdayDate(date, language)} · {time}
      </Typography>
      <Typography weight="semibold" className="pb-1">
        {formatErrorTitle(entry)}
      </Typography>
      {entry.stackFrames.map((frame, frameIndex) => (
        <Typography key={frameIndex} variant="caption" weight="regular" color="textSecondary">
          {frame}
        </Typography>
      ))}
    </Card>
  );
}

import { useMemo } from "react";

import { formatShortDayMonth } from "../../../shared/i18n/formatDate";
import { getYear } from "../../../shared/lib/dates";
import { getLocalDateTime } from "../../../shared/lib/timeZone";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import { getExportChecksum } from "../lib/outputFiles";

/** Returns the text that says when `birthdays` were last exported, and whether they changed. */
export function useExportStatus(birthdays) {
  const { language, strings } = useI18n();
  const { timeZone } = useLocalDay();
  const { lastExportAt, lastExportChecksum } = useSettings();
  const checksum = useMemo(() => birthdays && getExportChecksum(birthdays), [birthdays]);
  const labels = strings.backup.export;

  if (!birthdays) {
    return undefined;
  }
  if (lastExportAt === null) {
    return labels.never;
  }
  const { date } = getLocalDateTime(new Date(lastExportAt), timeZone);
  const dateLabel = `${formatShortDayMonth(date, language)} ${getYear(date)}`;
  return checksum === lastExportChecksum ? labels.unchanged(dateLabel) : labels.changed(dateLabel);
}

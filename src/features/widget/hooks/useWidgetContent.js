import { hasAccess } from "../../../shared/lib/permissions";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import { useAgenda } from "../../agenda/hooks/useAgenda";
import { useStoredBirthdaysQuery } from "../../birthdays/queries/birthdayQueries";
import { useContactLinks } from "../../contacts/hooks/useContactLinks";
import { useContactsPermissionQuery } from "../../contacts/queries/permissionQueries";
import { createWidgetContent } from "../lib/widgetContent";

/** Returns today's result of `createWidgetContent`, or null while people are loading. */
export function useWidgetContent() {
  const { language } = useI18n();
  const { widgetStyle } = useSettings();
  const { days, isLoading } = useAgenda(useLocalDay().currentDate, 1);
  const { data: permissionStatus } = useContactsPermissionQuery();
  const { isError: isContactsError } = useContactLinks();
  const { isError: isBirthdaysError } = useStoredBirthdaysQuery();
  if (isLoading) {
    return null;
  }
  return createWidgetContent({
    day: days[0],
    style: widgetStyle,
    language,
    isContactsAccessMissing: !hasAccess(permissionStatus),
    isReadError: isContactsError || isBirthdaysError,
  });
}

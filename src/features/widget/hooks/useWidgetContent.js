import { hasAccess } from "../../../shared/lib/permissions";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import { useAgenda } from "../../agenda/hooks/useAgenda";
import { usePeople } from "../../agenda/hooks/usePeople";
import { useContactsPermissionQuery } from "../../contacts/queries/permissionQueries";
import { createWidgetContent } from "../lib/widgetContent";

/** Returns today's result of `createWidgetContent`, or null while people are loading. */
export function useWidgetContent() {
  const { language } = useI18n();
  const { widgetStyle } = useSettings();
  const { days, isLoading } = useAgenda(useLocalDay().currentDate, 1);
  const { data: permissionStatus } = useContactsPermissionQuery();
  const { isError } = usePeople();
  if (isLoading) {
    return null;
  }
  return createWidgetContent({
    day: days[0],
    style: widgetStyle,
    language,
    isContactsAccessMissing: !hasAccess(permissionStatus),
    isReadError: isError,
  });
}

import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useOpenTodayOnTap } from "../../../shared/hooks/useOpenTodayOnTap";
import { hasAccess } from "../../../shared/lib/permissions";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { useSettingsQuery } from "../../../shared/settings/settingsQueries";
import { useNotificationsPermissionQuery } from "../queries/notificationQueries";
import {
  requestReschedule,
  useRescheduleMutation,
  useScheduleStatus,
} from "../queries/scheduleQueries";
import { usePeople } from "../../agenda/hooks/usePeople";

/** Lets the screen render first, and joins the queries that settle together into one run. */
const DEBOUNCE_MS = 300;

/** Each read of the permission also starts a run, so one follows every return to the app. */
function useRescheduleOnChange() {
  const { language } = useI18n();
  const { currentDate, timeZone } = useLocalDay();
  const { data: settings } = useSettingsQuery();
  const { data: permissionStatus, dataUpdatedAt: permissionReadAt } =
    useNotificationsPermissionQuery();
  const { contactLinks, birthdays, isLoading, isError } = usePeople();
  const { mutate: rescheduleReminders } = useRescheduleMutation();

  useEffect(() => {
    if (!settings || !permissionStatus || isLoading) {
      return undefined;
    }
    const reminderEnabled = settings.reminderEnabled && hasAccess(permissionStatus);
    const inputs = {
      language,
      settings: { ...settings, reminderEnabled },
      contactLinks,
      birthdays,
      isDataIncomplete: reminderEnabled && isError,
    };
    const timer = setTimeout(() => rescheduleReminders(inputs), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [
    birthdays,
    contactLinks,
    currentDate,
    isError,
    isLoading,
    language,
    permissionReadAt,
    permissionStatus,
    rescheduleReminders,
    settings,
    timeZone,
  ]);
}

/** Advances the next reminder when today's fires while the app is open. */
function useRescheduleAfterDelivery() {
  const { clock } = useServices();
  const { currentDate } = useLocalDay();
  const queryClient = useQueryClient();
  const nextReminder = useScheduleStatus()?.nextReminder;

  useEffect(() => {
    if (nextReminder?.date !== currentDate) {
      return undefined;
    }
    const delayMs = nextReminder.fireAt - clock.getNow();
    const timer = setTimeout(() => requestReschedule(queryClient), delayMs);
    return () => clearTimeout(timer);
  }, [clock, currentDate, nextReminder, queryClient]);
}

/** Keeps the scheduled notifications current and handles taps. Mount it once, beside the navigator. */
export function useReminderSync() {
  const { notifications } = useServices();
  useRescheduleOnChange();
  useRescheduleAfterDelivery();
  useOpenTodayOnTap(notifications.subscribeToTaps);
}

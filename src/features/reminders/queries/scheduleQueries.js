import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "../../../shared/providers/ServicesProvider";
import { createReminderScheduler } from "../lib/createReminderScheduler";
import { reminderKeys } from "./reminderKeys";

/** Returns `{ nextReminder, isError }` of the last scheduling run, or undefined before the first. */
export function useScheduleStatus() {
  return useQuery({ queryKey: reminderKeys.scheduleStatus, queryFn: skipToken }).data;
}

/** Reads the permission again, after which `useReminderSync` starts a run. */
export function requestReschedule(queryClient) {
  queryClient.invalidateQueries({ queryKey: reminderKeys.permission });
}

/** Owns the scheduler and its queue, so only `useReminderSync` calls it. */
export function useRescheduleMutation() {
  const services = useServices();
  const queryClient = useQueryClient();
  const [scheduler] = useState(() => createReminderScheduler(services));
  const setStatus = (status) => queryClient.setQueryData(reminderKeys.scheduleStatus, status);
  return useMutation({
    mutationFn: (inputs) => scheduler.rescheduleReminders(inputs),
    onSuccess: (nextReminder) => setStatus({ nextReminder, isError: false }),
    onError: () => setStatus({ nextReminder: null, isError: true }),
  });
}

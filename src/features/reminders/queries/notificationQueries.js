import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { showToast } from "../../../shared/stores/toastStore";
import { createReminderChannel } from "../lib/createReminderChannel";
import { reminderKeys } from "./reminderKeys";
import { requestReschedule } from "./scheduleQueries";

export function useNotificationsPermissionQuery() {
  const { notifications } = useServices();
  return useQuery({
    queryKey: reminderKeys.permission,
    queryFn: () => notifications.getPermission(),
  });
}

export function useRequestNotificationsPermissionMutation() {
  const { notifications } = useServices();
  const { language, strings } = useI18n();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await createReminderChannel(notifications, language);
      return notifications.requestPermission();
    },
    onSuccess: (status) => queryClient.setQueryData(reminderKeys.permission, status),
    meta: { errorMessage: strings.reminders.permissionFailed },
  });
}

export function useSendTestNotificationMutation() {
  const { notifications } = useServices();
  const { language, strings } = useI18n();
  const queryClient = useQueryClient();
  const { notification, testSent, testFailed } = strings.reminders;
  return useMutation({
    async mutationFn() {
      await createReminderChannel(notifications, language);
      await notifications.presentNotification({
        id: "test",
        title: notification.testTitle,
        body: notification.testBody,
      });
    },
    onSuccess() {
      showToast(testSent);
      // A full iOS schedule may have dropped a reminder to accept this request.
      requestReschedule(queryClient);
    },
    meta: { errorMessage: testFailed },
  });
}

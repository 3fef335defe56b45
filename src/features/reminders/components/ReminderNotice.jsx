import { useQueryClient } from "@tanstack/react-query";

import Notice from "../../../shared/components/Notice";
import { useOpenSystemSettingsMutation } from "../../../shared/hooks/useOpenSystemSettingsMutation";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useNotificationsPermissionQuery } from "../queries/notificationQueries";
import { requestReschedule, useScheduleStatus } from "../queries/scheduleQueries";

/** Tells why reminders may not arrive. Renders nothing when all is well. */
export default function ReminderNotice({ isDataIncomplete }) {
  const { strings } = useI18n();
  const queryClient = useQueryClient();
  const permissionQuery = useNotificationsPermissionQuery();
  const scheduleStatus = useScheduleStatus();
  const { mutate: openSystemSettings } = useOpenSystemSettingsMutation();

  function retryScheduling() {
    queryClient.refetchQueries({ predicate: (query) => query.state.status === "error" });
    requestReschedule(queryClient);
  }

  const retryAction = { label: strings.common.retry, onPress: retryScheduling };
  if (permissionQuery.data === "denied" || permissionQuery.data === "blocked") {
    return (
      <Notice
        message={strings.reminders.permissionDenied}
        action={{ label: strings.common.openSystemSettings, onPress: openSystemSettings }}
      />
    );
  }
  if (permissionQuery.isError || scheduleStatus?.isError) {
    return <Notice isError message={strings.reminders.schedulingFailed} action={retryAction} />;
  }
  if (isDataIncomplete) {
    return <Notice isError message={strings.reminders.dataIncomplete} action={retryAction} />;
  }
  return null;
}

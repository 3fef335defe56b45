import { ScrollView } from "react-native";

import SkeletonRows from "../../../shared/components/SkeletonRows";
import StackScreen from "../../../shared/components/StackScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { showToast } from "../../../shared/stores/toastStore";
import RecoveryComplete from "../components/RecoveryComplete";
import RecoveryOptions from "../components/RecoveryOptions";
import { useUserDataStatus } from "../hooks/useUserDataStatus";

export default function DataRecoveryScreen() {
  const { recovery } = useI18n().strings.backup;
  const { failures, hasPreservedData, isLoading, refetchUserData } = useUserDataStatus();
  const hasFailures = failures.length > 0;

  async function retryRead() {
    if (!(await refetchUserData())) {
      showToast(recovery.stillUnreadable);
    }
  }

  return (
    <StackScreen title={recovery.title}>
      <ScrollView contentContainerClassName="gap-4 px-margin pb-6">
        {hasFailures && <RecoveryOptions failures={failures} onRetry={retryRead} />}
        {!hasFailures && isLoading && <SkeletonRows rowCount={3} />}
        {!hasFailures && !isLoading && <RecoveryComplete hasPreservedData={hasPreservedData} />}
      </ScrollView>
    </StackScreen>
  );
}

import { ScrollView } from "react-native";

import EmptyState from "../../shared/components/EmptyState";
import { useI18n } from "../../shared/providers/I18nProvider";

export default function ErrorScreen({ onRetry }) {
  const { strings } = useI18n();
  return (
    <ScrollView
      className="bg-background"
      contentContainerClassName="grow justify-center px-margin py-8"
    >
      <EmptyState
        title={strings.common.errorTitle}
        message={strings.common.errorMessage}
        action={{ label: strings.common.retry, onPress: onRetry }}
      />
    </ScrollView>
  );
}

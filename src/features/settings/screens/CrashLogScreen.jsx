import { FlatList, View } from "react-native";

import Button from "../../../shared/components/Button";
import EmptyState from "../../../shared/components/EmptyState";
import SkeletonRows from "../../../shared/components/SkeletonRows";
import StackScreen from "../../../shared/components/StackScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import CrashLogEntry from "../components/CrashLogEntry";
import {
  useClearCrashLogMutation,
  useCrashLogQuery,
  useShareCrashLogMutation,
} from "../queries/crashLogQueries";

export default function CrashLogScreen() {
  const strings = useI18n().strings.settings.crashLog;
  const { data: entries = [], isPending, isError } = useCrashLogQuery();
  const { mutate: clearLog } = useClearCrashLogMutation();
  const { mutate: shareLog } = useShareCrashLogMutation();

  const emptyState = isError ? (
    <EmptyState title={strings.readFailed} action={{ label: strings.clear, onPress: clearLog }} />
  ) : (
    <EmptyState title={strings.emptyTitle} message={strings.explanation} />
  );
  return (
    <StackScreen title={strings.title}>
      <FlatList
        data={entries}
        renderItem={({ item }) => <CrashLogEntry entry={item} />}
        ListEmptyComponent={isPending ? <SkeletonRows rowCount={3} /> : emptyState}
        contentContainerClassName="px-margin"
      />
      {entries.length > 0 && (
        <View className="flex-row gap-2 px-margin pb-4 pt-2">
          <Button
            className="flex-1"
            icon="share-social"
            label={strings.share}
            onPress={() => shareLog(entries)}
          />
          <Button
            tone="neutral"
            icon="trash-outline"
            aria-label={strings.clear}
            onPress={clearLog}
          />
        </View>
      )}
    </StackScreen>
  );
}

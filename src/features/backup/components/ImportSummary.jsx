import { View } from "react-native";

import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import OutcomeHeader from "./OutcomeHeader";
import TransferCounts from "./TransferCounts";

const DUPLICATE_REASONS = ["alreadyStored", "duplicate"];

export default function ImportSummary({ fileName, report }) {
  const labels = useI18n().strings.backup.import;
  const { addedCount, skippedRows, transferCounts } = report;
  const hasFixableRow =
    !transferCounts && skippedRows.some(({ reason }) => !DUPLICATE_REASONS.includes(reason));
  return (
    <View className="gap-4 pb-1">
      <OutcomeHeader
        mascotVariant={addedCount > 0 ? "celebration" : "idle"}
        title={labels.summary(addedCount, skippedRows.length)}
        message={fileName}
      />
      {transferCounts && <TransferCounts birthdayCount={addedCount} counts={transferCounts} />}
      {skippedRows.length > 0 && (
        <View className="pt-2">
          <Typography role="heading" variant="heading">
            {labels.skippedTitle}
          </Typography>
          {hasFixableRow && (
            <Typography variant="caption" color="textSecondary">
              {labels.skippedHint}
            </Typography>
          )}
        </View>
      )}
    </View>
  );
}

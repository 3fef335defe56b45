import Button from "../../../shared/components/Button";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { createUnreadableDataFile } from "../lib/outputFiles";
import { useShareFileMutation } from "../queries/exportMutations";

export default function ShareUnreadableDataButton() {
  const { recovery } = useI18n().strings.backup;
  const { mutate: shareFile, isPending } = useShareFileMutation();
  return (
    <Button
      tone="neutral"
      label={recovery.share}
      disabled={isPending}
      onPress={() => shareFile(createUnreadableDataFile)}
    />
  );
}

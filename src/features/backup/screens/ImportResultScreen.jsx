import StackScreen from "../../../shared/components/StackScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import ImportRefusal from "../components/ImportRefusal";
import ImportReport from "../components/ImportReport";

export default function ImportResultScreen({ route }) {
  const { strings } = useI18n();
  const { fileName, report, refusal, isRecovery } = route.params;
  return (
    <StackScreen title={strings.backup.import.title}>
      {report ? (
        <ImportReport fileName={fileName} report={report} />
      ) : (
        <ImportRefusal fileName={fileName} refusal={refusal} isRecovery={isRecovery} />
      )}
    </StackScreen>
  );
}

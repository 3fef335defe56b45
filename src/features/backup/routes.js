import DataRecoveryScreen from "./screens/DataRecoveryScreen";
import FileFormatScreen from "./screens/FileFormatScreen";
import ImportResultScreen from "./screens/ImportResultScreen";
import TransferScreen from "./screens/TransferScreen";

export default {
  DataRecovery: DataRecoveryScreen,
  FileFormat: FileFormatScreen,
  ImportResult: ImportResultScreen,
  Transfer: TransferScreen,
};

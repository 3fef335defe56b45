import TabScreen from "../../../shared/components/TabScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";

export default function HolidaysScreen() {
  const { strings } = useI18n();
  return <TabScreen title={strings.common.tabs.Holidays} />;
}

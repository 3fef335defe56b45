import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

import ListRow from "../../../shared/components/ListRow";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { formatFullDate } from "../../../shared/i18n/formatDate";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useOpenNameDetail } from "../../agenda/hooks/useOpenNameDetail";
import CelebrantAvatar from "../../greetings/components/CelebrantAvatar";
import { openGreetSheet } from "../../greetings/stores/greetSheetStore";
import ResultDate from "./ResultDate";

/** @prop {number | null} year The selected year, which carries into Name Detail. */
export default function ResultRow({ result, year }) {
  const { language } = useI18n();
  const navigation = useNavigation();
  const openNameDetail = useOpenNameDetail(year);
  const isLargeText = useIsLargeText();
  const { title, subtitle, date, dayName, celebrant } = result;
  const details = [formatFullDate(date, language), subtitle].filter(Boolean);

  function openResult() {
    Keyboard.dismiss();
    if (dayName) {
      openNameDetail(dayName);
    } else if (celebrant) {
      openGreetSheet(celebrant);
    } else {
      navigation.navigate("SearchByDate", { date });
    }
  }

  return (
    <ListRow
      aria-label={[title, ...details].join(", ")}
      title={title}
      subtitle={isLargeText ? details.join("\n") : subtitle}
      leading={celebrant && !isLargeText && <CelebrantAvatar celebrant={celebrant} />}
      trailing={!isLargeText && <ResultDate date={date} />}
      onPress={openResult}
    />
  );
}

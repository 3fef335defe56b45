import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { openGreetSheet } from "../../greetings/stores/greetSheetStore";
import { createBirthdayCelebrant } from "../lib/birthdayCelebrant";
import BirthdayRow from "./BirthdayRow";
import TodayBirthdayCard from "./TodayBirthdayCard";

/** A tap opens the Greet sheet, whose menu leads to the form. A long press opens the form. */
function BirthdayListItem({ birthday, date, daysLeft }) {
  const navigation = useNavigation();
  const { strings } = useI18n();
  const celebrant = createBirthdayCelebrant(birthday, date);
  const openForm = () => navigation.navigate("BirthdayForm", { birthdayId: birthday.id });
  const itemProps = {
    celebrant,
    onPress: () => openGreetSheet(celebrant),
    onLongPress: openForm,
    accessibilityActions: [{ name: "edit", label: strings.birthdays.edit }],
    onAccessibilityAction: openForm,
  };
  return daysLeft === 0 ? (
    <TodayBirthdayCard {...itemProps} />
  ) : (
    <BirthdayRow daysLeft={daysLeft} {...itemProps} />
  );
}

export default memo(BirthdayListItem);

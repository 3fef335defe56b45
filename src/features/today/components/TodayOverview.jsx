import { View } from "react-native";

import Divider from "../../../shared/components/Divider";
import { hasAccess } from "../../../shared/lib/permissions";
import { useI18n } from "../../../shared/providers/I18nProvider";
import BirthdaysErrorNotice from "../../birthdays/components/BirthdaysErrorNotice";
import ContactsErrorNotice from "../../contacts/components/ContactsErrorNotice";
import { useContactLinks } from "../../contacts/hooks/useContactLinks";
import { useContactsPermissionQuery } from "../../contacts/queries/permissionQueries";
import CelebrantsHeader from "../../greetings/components/CelebrantsHeader";
import { getMascotMessage } from "../lib/mascotMessage";
import ContactsPrompt from "./ContactsPrompt";
import MascotMessage from "./MascotMessage";
import TodayNames from "./TodayNames";

/** Everything above the list of today's celebrants. */
export default function TodayOverview({ today, nextDays, isLoading }) {
  const { language } = useI18n();
  const { isError } = useContactLinks();
  const areContactsKnown = hasAccess(useContactsPermissionQuery().data) && !isError;
  return (
    <View className="gap-3.5 pb-1">
      <View className="gap-1">
        <MascotMessage
          {...getMascotMessage({ today, nextDays, isLoading, areContactsKnown, language })}
        />
        <TodayNames key={today.date} day={today} />
      </View>
      <Divider />
      <ContactsPrompt />
      {isError && <ContactsErrorNotice />}
      <BirthdaysErrorNotice />
      <CelebrantsHeader celebrants={today.celebrants} />
    </View>
  );
}

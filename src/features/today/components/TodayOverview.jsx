import { View } from "react-native";

import Divider from "../../../shared/components/Divider";
import Pill from "../../../shared/components/Pill";
import { hasAccess } from "../../../shared/lib/permissions";
import { useI18n } from "../../../shared/providers/I18nProvider";
import ContactsErrorNotice from "../../contacts/components/ContactsErrorNotice";
import { useContactLinks } from "../../contacts/hooks/useContactLinks";
import { useContactsPermissionQuery } from "../../contacts/queries/permissionQueries";
import { getMascotMessage } from "../lib/mascotMessage";
import ContactsPrompt from "./ContactsPrompt";
import MascotMessage from "./MascotMessage";
import TodayNames from "./TodayNames";

/** Everything above the list of today's celebrants. */
export default function TodayOverview({ days }) {
  const { language, strings } = useI18n();
  const { isLoading, isError } = useContactLinks();
  const areContactsKnown = hasAccess(useContactsPermissionQuery().data) && !isLoading && !isError;
  const [today] = days;
  return (
    <View className="gap-3.5 pb-1">
      <View className="gap-1">
        <MascotMessage {...getMascotMessage({ days, areContactsKnown, language })} />
        <TodayNames key={today.date} day={today} />
      </View>
      <Divider />
      <ContactsPrompt />
      {isError && <ContactsErrorNotice />}
      {today.celebrants.length > 0 && (
        <View className="flex-row">
          <Pill label={strings.today.yourPeople} />
        </View>
      )}
    </View>
  );
}

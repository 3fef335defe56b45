import { View } from "react-native";

import Divider from "../../../shared/components/Divider";
import Pill from "../../../shared/components/Pill";
import SkeletonRows from "../../../shared/components/SkeletonRows";
import Typography from "../../../shared/components/Typography";
import { hasAccess } from "../../../shared/lib/permissions";
import { useI18n } from "../../../shared/providers/I18nProvider";
import ContactsErrorNotice from "../../contacts/components/ContactsErrorNotice";
import { useContactLinks } from "../../contacts/hooks/useContactLinks";
import { useContactsPermissionQuery } from "../../contacts/queries/permissionQueries";

/** The heading of the linked contacts, and the reason when there are none. */
export default function LinkedContactsHeader({ linkCount }) {
  const { nameDetail } = useI18n().strings.search;
  const { isLoading, isError } = useContactLinks();
  const isPermitted = hasAccess(useContactsPermissionQuery().data);
  return (
    <View className="gap-2 pb-1 pt-3">
      <Divider />
      <View accessible role="heading" className="flex-row pt-1.5">
        <Pill
          label={linkCount > 0 ? `${nameDetail.contacts} · ${linkCount}` : nameDetail.contacts}
        />
      </View>
      {isError && <ContactsErrorNotice />}
      {isLoading && <SkeletonRows rowCount={2} />}
      {linkCount === 0 && !isLoading && !isError && (
        <Typography color="textSecondary">
          {isPermitted ? nameDetail.noContacts : nameDetail.noAccess}
        </Typography>
      )}
    </View>
  );
}

import Avatar from "../../../shared/components/Avatar";
import Icon from "../../../shared/components/Icon";
import ListRow from "../../../shared/components/ListRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useContact } from "../../contacts/hooks/useContact";

export default function LinkedContactRow({ contactLink, onPress }) {
  const { nameDetail } = useI18n().strings.search;
  const { contactId, displayName, source } = contactLink;
  const contact = useContact(contactId);
  return (
    <ListRow
      title={displayName}
      subtitle={source === "manual" ? nameDetail.manualLink : nameDetail.automaticLink}
      leading={<Avatar displayName={displayName} photoUri={contact?.photoUri} />}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={onPress}
    />
  );
}

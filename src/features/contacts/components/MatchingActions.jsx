import IconButton from "../../../shared/components/IconButton";
import { useI18n } from "../../../shared/providers/I18nProvider";

/** The header buttons of Contacts Matching. */
export default function MatchingActions({
  isSelecting,
  isSearching,
  onToggleSelecting,
  onToggleSearching,
}) {
  const { strings } = useI18n();

  if (isSelecting) {
    return <IconButton icon="close" label={strings.common.cancel} onPress={onToggleSelecting} />;
  }
  return (
    <>
      <IconButton
        icon="checkbox-outline"
        label={strings.contacts.selectContacts}
        onPress={onToggleSelecting}
      />
      <IconButton
        icon={isSearching ? "close" : "search-outline"}
        label={isSearching ? strings.contacts.closeSearch : strings.contacts.searchContacts}
        onPress={onToggleSearching}
      />
    </>
  );
}

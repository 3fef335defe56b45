import { useMemo, useState } from "react";

import Avatar from "../../../shared/components/Avatar";
import ListRow from "../../../shared/components/ListRow";
import SearchSheet from "../../../shared/components/sheets/SearchSheet";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useAddressBook } from "../hooks/useAddressBook";
import { useContactSearch } from "../hooks/useContactSearch";
import { findContact } from "../lib/resolveContact";
import ContactsEmptyState from "./ContactsEmptyState";
import LimitedAccessNotice from "./LimitedAccessNotice";

/** A sheet of the contacts that are not ignored. It calls `onSelect(contact)`, then `onClose`. */
export default function ContactPicker({ onSelect, onClose }) {
  const { strings } = useI18n();
  const [query, setQuery] = useState("");
  const { addressBook } = useAddressBook();
  const foundLinks = useContactSearch(query);
  const visibleLinks = useMemo(() => foundLinks.filter((link) => !link.ignored), [foundLinks]);

  function selectContact(contact) {
    onSelect(contact);
    onClose();
  }

  function renderContact({ item: link }) {
    const contact = findContact(link.contactId, addressBook.contacts);
    return (
      <ListRow
        title={contact.displayName}
        subtitle={contact.phoneNumbers[0]?.number ?? strings.contacts.noNumber}
        leading={<Avatar displayName={contact.displayName} photoUri={contact.photoUri} />}
        onPress={() => selectContact(contact)}
      />
    );
  }

  return (
    <SearchSheet
      title={strings.contacts.chooseContact}
      searchLabel={strings.contacts.searchContacts}
      query={query}
      onChangeQuery={setQuery}
      onClose={onClose}
      data={visibleLinks}
      keyExtractor={(link) => link.contactId}
      renderItem={renderContact}
      ListHeaderComponent={LimitedAccessNotice}
      ListEmptyComponent={<ContactsEmptyState noResultsText={strings.contacts.noResults.all} />}
    />
  );
}

import { useDeferredValue, useMemo, useState } from "react";
import { FlatList } from "react-native";

import SearchField from "../../../shared/components/SearchField";
import StackScreen from "../../../shared/components/StackScreen";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import ContactLinkSheet from "../components/ContactLinkSheet";
import ContactsEmptyState from "../components/ContactsEmptyState";
import MatchingActions from "../components/MatchingActions";
import MatchingListHeader from "../components/MatchingListHeader";
import MatchingRow from "../components/MatchingRow";
import SelectionBar from "../components/SelectionBar";
import { useAddressBook } from "../hooks/useAddressBook";
import { useAllContactLinks } from "../hooks/useAllContactLinks";
import { useContactSearch } from "../hooks/useContactSearch";
import { useContactSelection } from "../hooks/useContactSelection";
import { useUndoableLinkChanges } from "../hooks/useUndoableLinkChanges";
import { groupLinksByFilter } from "../lib/linkFilters";
import { findContact } from "../lib/resolveContact";

export default function ContactsMatchingScreen() {
  const { strings } = useI18n();
  const title = useIsLargeText() ? strings.contacts.shortTitle : strings.contacts.title;
  // null while the search field is closed.
  const [query, setQuery] = useState(null);
  const [filterName, setFilterName] = useState("all");
  // The chip responds at once, and its rows render in the background.
  const listedFilterName = useDeferredValue(filterName);
  const [openContactId, setOpenContactId] = useState(null);
  const { selectedIds, setSelectedIds, toggleSelection } = useContactSelection();
  const { chooseCandidate, setIgnored } = useUndoableLinkChanges();
  const { contacts, candidateIdsByContactId } = useAddressBook().addressBook ?? {};
  const { links } = useAllContactLinks();
  const foundLinks = useContactSearch(query ?? "");
  const linksByFilter = useMemo(
    () => groupLinksByFilter(foundLinks, candidateIdsByContactId),
    [foundLinks, candidateIdsByContactId],
  );
  const isSearching = query !== null;
  const isSelecting = selectedIds !== null;

  function finishSelection(changingLinks, ignored) {
    setIgnored(
      changingLinks.map((link) => findContact(link.contactId, contacts)),
      ignored,
    );
    setSelectedIds(null);
  }

  function selectListedContacts() {
    const listedIds = linksByFilter[listedFilterName].map((link) => link.contactId);
    setSelectedIds(new Set([...selectedIds, ...listedIds]));
  }

  return (
    <StackScreen
      title={isSelecting ? strings.contacts.selectedCount(selectedIds.size) : title}
      actions={
        contacts?.length > 0 && (
          <MatchingActions
            isSelecting={isSelecting}
            isSearching={isSearching}
            onToggleSelecting={() => setSelectedIds(isSelecting ? null : new Set())}
            onToggleSearching={() => setQuery(isSearching ? null : "")}
          />
        )
      }
    >
      {contacts && isSearching && (
        <SearchField
          autoFocus
          className="mx-margin"
          label={strings.contacts.searchContacts}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlatList
        data={linksByFilter[listedFilterName]}
        keyExtractor={(link) => link.contactId}
        renderItem={({ item: link }) => (
          <MatchingRow
            link={link}
            contact={findContact(link.contactId, contacts)}
            candidateIds={candidateIdsByContactId.get(link.contactId)}
            isSelecting={isSelecting}
            isSelected={selectedIds?.has(link.contactId)}
            onOpen={setOpenContactId}
            onToggleSelection={toggleSelection}
            onChooseCandidate={chooseCandidate}
          />
        )}
        ListHeaderComponent={
          contacts && (
            <MatchingListHeader
              contactCount={contacts.length}
              linksByFilter={linksByFilter}
              filterName={filterName}
              isSearching={isSearching}
              onSelectFilter={setFilterName}
            />
          )
        }
        ListEmptyComponent={
          <ContactsEmptyState
            noResultsText={strings.contacts.noResults[query ? "all" : listedFilterName]}
          />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-margin pb-4"
      />
      {contacts && isSelecting && (
        <SelectionBar
          selectedLinks={links.filter((link) => selectedIds.has(link.contactId))}
          onSelectAll={selectListedContacts}
          onSetIgnored={finishSelection}
        />
      )}
      {openContactId !== null && (
        <ContactLinkSheet contactId={openContactId} onClose={() => setOpenContactId(null)} />
      )}
    </StackScreen>
  );
}

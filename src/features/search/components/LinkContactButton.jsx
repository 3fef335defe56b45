import { useState } from "react";
import { View } from "react-native";

import Button from "../../../shared/components/Button";
import { useI18n } from "../../../shared/providers/I18nProvider";
import ContactPicker from "../../contacts/components/ContactPicker";
import { useAllContactLinks } from "../../contacts/hooks/useAllContactLinks";
import { useUndoableLinkChanges } from "../../contacts/hooks/useUndoableLinkChanges";
import { listNameDayIds } from "../../contacts/lib/contactLinks";

export default function LinkContactButton({ nameDayId }) {
  const { nameDetail } = useI18n().strings.search;
  const { links } = useAllContactLinks();
  const { saveWithUndo } = useUndoableLinkChanges();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function linkContact(contact) {
    const link = links.find(({ contactId }) => contactId === contact.id);
    // A contact who has this feast as an extra one must not lose the main one.
    const hasFeast = listNameDayIds(link).includes(nameDayId);
    saveWithUndo({
      contacts: [contact],
      changes: { nameDayId: hasFeast ? link.nameDayId : nameDayId, ignored: false },
      undoChanges: {
        nameDayId: link.source === "manual" ? link.nameDayId : null,
        ignored: link.ignored,
      },
      message: nameDetail.contactLinked(contact.displayName),
    });
  }

  return (
    <View className="px-margin pb-3 pt-2">
      <Button
        icon="person-add"
        label={nameDetail.linkContact}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ContactPicker onSelect={linkContact} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

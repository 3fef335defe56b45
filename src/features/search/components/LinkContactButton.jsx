import { useState } from "react";
import { View } from "react-native";

import Button from "../../../shared/components/Button";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { showToast } from "../../../shared/stores/toastStore";
import ContactPicker from "../../contacts/components/ContactPicker";
import { useUpdateContactLinksMutation } from "../../contacts/queries/linkQueries";

/** @prop {object[]} existingLinks The links that already have `nameDayId`. */
export default function LinkContactButton({ nameDayId, existingLinks }) {
  const { nameDetail } = useI18n().strings.search;
  const { haptics } = useServices();
  const { mutate: updateLinks } = useUpdateContactLinksMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmLink(contact) {
    haptics.playConfirmation();
    showToast(nameDetail.contactLinked(contact.displayName));
  }

  function linkContact(contact) {
    // A contact who has this feast as an extra one must not lose the main one.
    const existingLink = existingLinks.find(({ contactId }) => contactId === contact.id);
    const changes = { nameDayId: existingLink?.nameDayId ?? nameDayId, ignored: false };
    updateLinks({ contacts: [contact], changes }, { onSuccess: () => confirmLink(contact) });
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

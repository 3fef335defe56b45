import { useState } from "react";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { showToast } from "../../../shared/stores/toastStore";
import ContactPicker from "../../contacts/components/ContactPicker";
import { useContactResolver } from "../../contacts/hooks/useContactResolver";
import { createContactFields, hasContactLink } from "../lib/contactFields";
import OptionalChoiceRow from "./OptionalChoiceRow";

function isTextReplaced(text, nextText) {
  return text !== "" && text !== nextText;
}

/** Links the form to a contact, whose name and phone it copies. */
export default function ContactLinkField({ values, onChange }) {
  const { strings } = useI18n();
  const formStrings = strings.birthdays.form;
  const resolveContact = useContactResolver();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isLinked = hasContactLink(values);

  function linkContact(contact) {
    const { name, phone, contactId, contactFingerprint } = values;
    const fields = createContactFields(contact);
    // A contact without a number keeps a typed one, but not that of the previous contact.
    const nextPhone = fields.phone ?? (isLinked ? "" : phone);
    onChange({ ...fields, phone: nextPhone });
    if (isTextReplaced(name, fields.name) || isTextReplaced(phone, nextPhone)) {
      showToast(formStrings.replacedFromContact, {
        label: strings.common.undo,
        onPress: () => onChange({ name, phone, contactId, contactFingerprint }),
      });
    }
  }

  return (
    <>
      <OptionalChoiceRow
        icon={isLinked ? "person-circle" : "person-circle-outline"}
        label={isLinked ? formStrings.linkedContact : formStrings.linkContact}
        description={
          isLinked
            ? (resolveContact(values)?.displayName ?? formStrings.contactUnavailable)
            : formStrings.linkContactHint
        }
        hasValue={isLinked}
        clearLabel={formStrings.unlinkContact}
        onClear={() => onChange({ contactId: null, contactFingerprint: null })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ContactPicker onSelect={linkContact} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

import { useState } from "react";
import { View } from "react-native";

import Avatar from "../../../shared/components/Avatar";
import Button from "../../../shared/components/Button";
import Chip from "../../../shared/components/Chip";
import Divider from "../../../shared/components/Divider";
import ListRow from "../../../shared/components/ListRow";
import Sheet from "../../../shared/components/sheets/Sheet";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import NameDayPicker from "../../calendar/components/NameDayPicker";
import { useAddressBook } from "../hooks/useAddressBook";
import { useAllContactLinks } from "../hooks/useAllContactLinks";
import { useContact } from "../hooks/useContact";
import { listNameDayIds } from "../lib/contactLinks";
import { useUpdateContactLinksMutation } from "../queries/linkQueries";
import ContactLinkOptions from "./ContactLinkOptions";
import FeastChecklist from "./FeastChecklist";

/** Every choice for one contact. Each change is saved at once. */
export default function ContactLinkSheet({ contactId, onClose }) {
  const { strings } = useI18n();
  const contact = useContact(contactId);
  const link = useAllContactLinks().links.find((item) => item.contactId === contactId);
  const candidateIds = useAddressBook().addressBook?.candidateIdsByContactId.get(contactId);
  const { mutate: updateLinks } = useUpdateContactLinksMutation();
  // "replace" or "add" while the picker is open.
  const [pickerMode, setPickerMode] = useState(null);

  if (!link) {
    return <Sheet title={strings.contacts.noResults.all.title} onClose={onClose} />;
  }
  const { displayName } = link;
  const nameDayIds = listNameDayIds(link);
  const saveChanges = (changes) =>
    updateLinks({ contacts: [contact ?? { id: contactId, displayName }], changes });
  const saveNameDayIds = ([nameDayId, ...extraNameDayIds]) =>
    saveChanges({ nameDayId, extraNameDayIds });

  if (pickerMode) {
    const keptIds = pickerMode === "add" ? nameDayIds : [];
    return (
      <NameDayPicker
        onSelect={({ id }) => saveNameDayIds([...new Set([...keptIds, id])])}
        onClose={() => setPickerMode(null)}
      />
    );
  }
  return (
    <Sheet onClose={onClose}>
      <ListRow
        role="heading"
        title={displayName}
        subtitle={contact?.phoneNumbers[0]?.number}
        leading={<Avatar displayName={displayName} photoUri={contact?.photoUri} />}
        className="mb-2"
      />
      {!link.ignored && (
        <View className="pb-3">
          <Divider />
          <Typography variant="caption" color="textSecondary" className="pb-1 pt-3">
            {strings.contacts.feastCaptions[link.nameDayId ? link.source : "none"]}
          </Typography>
          <FeastChecklist
            checkedIds={nameDayIds}
            candidateIds={candidateIds}
            onChange={saveNameDayIds}
          />
          {link.nameDayId ? (
            <View className="flex-row flex-wrap gap-x-2">
              <Chip
                tone="accent"
                icon="swap-horizontal"
                label={strings.contacts.changeFeast}
                onPress={() => setPickerMode("replace")}
              />
              <Chip
                tone="accent"
                icon="add"
                label={strings.contacts.addFeast}
                onPress={() => setPickerMode("add")}
              />
            </View>
          ) : (
            <Button
              className="mt-2"
              label={strings.contacts.chooseFeast}
              onPress={() => setPickerMode("replace")}
            />
          )}
        </View>
      )}
      <ContactLinkOptions link={link} onChange={saveChanges} />
    </Sheet>
  );
}

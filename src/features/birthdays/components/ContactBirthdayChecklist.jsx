import { useState } from "react";
import { FlatList } from "react-native";

import Button from "../../../shared/components/Button";
import { useI18n } from "../../../shared/providers/I18nProvider";
import ContactBirthdayRow from "./ContactBirthdayRow";
import ContactBirthdaySummary from "./ContactBirthdaySummary";

/** Everyone starts selected, except a possible duplicate. Calls `onAdd(candidates)`. */
export default function ContactBirthdayChecklist({ newPeople, existingCount, isPending, onAdd }) {
  const { strings } = useI18n();
  const [choiceByContactId, setChoiceByContactId] = useState({});
  const isSelected = ({ candidate, similarName }) =>
    choiceByContactId[candidate.contactId] ?? similarName === null;
  const selectedCandidates = newPeople.filter(isSelected).map(({ candidate }) => candidate);
  const areAllSelected = selectedCandidates.length === newPeople.length;

  function setSelection(people, choice) {
    const entries = people.map(({ candidate }) => [candidate.contactId, choice]);
    setChoiceByContactId({ ...choiceByContactId, ...Object.fromEntries(entries) });
  }

  return (
    <>
      <FlatList
        data={newPeople}
        extraData={choiceByContactId}
        keyExtractor={({ candidate }) => candidate.contactId}
        renderItem={({ item: person }) => (
          <ContactBirthdayRow
            {...person}
            isSelected={isSelected(person)}
            onPress={() => setSelection([person], !isSelected(person))}
          />
        )}
        ListHeaderComponent={
          <ContactBirthdaySummary
            newCount={newPeople.length}
            existingCount={existingCount}
            areAllSelected={areAllSelected}
            onToggleAll={() => setSelection(newPeople, !areAllSelected)}
          />
        }
        windowSize={5}
        contentContainerClassName="px-margin pb-2"
      />
      <Button
        className="mx-margin mb-3 mt-2"
        label={strings.birthdays.fromContacts.addSelected(selectedCandidates.length)}
        disabled={isPending || selectedCandidates.length === 0}
        onPress={() => onAdd(selectedCandidates)}
      />
    </>
  );
}

import { useMemo, useState } from "react";
import { FlatList, View } from "react-native";

import StackScreen from "../../../shared/components/StackScreen";
import YearSelector from "../../calendar/components/YearSelector";
import { findNameDay } from "../../calendar/lib/nameDays";
import ContactLinkSheet from "../../contacts/components/ContactLinkSheet";
import { useContactLinks } from "../../contacts/hooks/useContactLinks";
import { listNameDayIds } from "../../contacts/lib/contactLinks";
import LinkContactButton from "../components/LinkContactButton";
import LinkedContactRow from "../components/LinkedContactRow";
import LinkedContactsHeader from "../components/LinkedContactsHeader";
import NameOverview from "../components/NameOverview";
import { usePeriod } from "../hooks/usePeriod";

/** Route parameters: `{ nameDayId, name?, year? }`. `name` is the Greek variant to lead with. */
export default function NameDetailScreen({ route }) {
  const { nameDayId } = route.params;
  const nameDay = findNameDay(nameDayId);
  const name = route.params.name ?? nameDay.names[0];
  const [period, setYear] = usePeriod(route.params.year);
  const [editedContactId, setEditedContactId] = useState(null);
  const { contactLinks } = useContactLinks();
  const feastLinks = useMemo(
    () => contactLinks.filter((link) => listNameDayIds(link).includes(nameDayId)),
    [contactLinks, nameDayId],
  );

  return (
    <StackScreen
      actions={
        <View className="flex-1 items-end pr-3">
          <YearSelector hasNextDateOption year={period.year} onSelect={setYear} />
        </View>
      }
    >
      <FlatList
        data={feastLinks}
        keyExtractor={(link) => link.contactId}
        renderItem={({ item }) => (
          <LinkedContactRow contactLink={item} onPress={() => setEditedContactId(item.contactId)} />
        )}
        ListHeaderComponent={
          <View>
            <NameOverview nameDay={nameDay} name={name} period={period} />
            <LinkedContactsHeader linkCount={feastLinks.length} />
          </View>
        }
        windowSize={5}
        contentContainerClassName="px-margin pb-2"
      />
      <LinkContactButton nameDayId={nameDayId} />
      {editedContactId !== null && (
        <ContactLinkSheet contactId={editedContactId} onClose={() => setEditedContactId(null)} />
      )}
    </StackScreen>
  );
}

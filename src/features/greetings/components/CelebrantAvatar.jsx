import { View } from "react-native";

import Avatar from "../../../shared/components/Avatar";
import Icon from "../../../shared/components/Icon";
import { useContact } from "../../contacts/hooks/useContact";
import { getCelebrantTone } from "../lib/celebrant";

export default function CelebrantAvatar({ celebrant, hasStar = false }) {
  const contact = useContact(celebrant.contactId);
  return (
    <View>
      <Avatar
        displayName={celebrant.displayName}
        photoUri={contact?.photoUri}
        tone={getCelebrantTone(celebrant)}
      />
      {hasStar && (
        <View className="absolute -bottom-1 -right-1 h-5 w-5 items-center justify-center rounded-full bg-background">
          <Icon name="star" size={13} color="accent" />
        </View>
      )}
    </View>
  );
}

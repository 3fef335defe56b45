import { View } from "react-native";

import Avatar from "../../../shared/components/Avatar";
import Icon from "../../../shared/components/Icon";
import { getCelebrantTone } from "../lib/celebrant";

export default function CelebrantAvatar({ celebrant }) {
  return (
    <View>
      <Avatar displayName={celebrant.displayName} tone={getCelebrantTone(celebrant)} />
      {celebrant.isFavorite && (
        <View className="absolute -bottom-1 -right-1 h-5 w-5 items-center justify-center rounded-full bg-background">
          <Icon name="star" size={13} color="accent" />
        </View>
      )}
    </View>
  );
}

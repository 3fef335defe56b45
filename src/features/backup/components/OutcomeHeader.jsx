import { View } from "react-native";

import Mascot from "../../../shared/components/Mascot";
import Typography from "../../../shared/components/Typography";

/** The mascot over the outcome of an import or a recovery. */
export default function OutcomeHeader({ mascotVariant, title, message }) {
  return (
    <View className="items-center gap-1">
      <Mascot variant={mascotVariant} width={120} />
      <Typography role="heading" variant="title" className="text-center">
        {title}
      </Typography>
      <Typography color="textSecondary" className="max-w-full text-center">
        {message}
      </Typography>
    </View>
  );
}

import { View } from "react-native";

import Button from "./Button";
import Mascot from "./Mascot";
import Typography from "./Typography";

/**
 * The mascot with an explanation, for empty, permission and error states.
 * @prop {{ label: string, onPress: Function }} [action] What to do next.
 */
export default function EmptyState({ title, message, action, children }) {
  return (
    <View className="items-center gap-2 py-8">
      <Mascot variant="empty" />
      <Typography role="heading" variant="heading" className="text-center">
        {title}
      </Typography>
      {message && (
        <Typography color="textSecondary" className="text-center">
          {message}
        </Typography>
      )}
      {action && <Button className="mt-3 min-w-48 max-w-full" {...action} />}
      {children}
    </View>
  );
}

import { View } from "react-native";

import Card from "../../../shared/components/Card";
import Typography from "../../../shared/components/Typography";

/** The main date of a screen, on the accent colour. `children` go at its end. */
export default function DateCard({ overline, title, children }) {
  return (
    <Card accessible tone="primary" className="flex-row items-center gap-3">
      <View className="flex-1">
        <Typography variant="caption" color="onAccent">
          {overline}
        </Typography>
        <Typography variant="title" color="onAccent">
          {title}
        </Typography>
      </View>
      {children}
    </Card>
  );
}

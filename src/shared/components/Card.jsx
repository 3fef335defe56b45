import { View } from "react-native";

import { TONES } from "../styles/tones";

export default function Card({ tone = "neutral", className = "", ...viewProps }) {
  return (
    <View
      className={`rounded-card p-4 ${TONES[tone].containerClass} ${className}`}
      {...viewProps}
    />
  );
}

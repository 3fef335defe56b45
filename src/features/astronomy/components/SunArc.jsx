import { useState } from "react";
import { View } from "react-native";

import { listEvenlySpaced } from "../lib/ephemeris/numerics";

const MAX_RADIUS = 126;
const HALO_SIZE = 48;
const SUN_SIZE = 28;
const DOT_SIZE = 3;
const DOT_FRACTIONS = listEvenlySpaced(0, 1, 45);

/** Returns the frame of a circle whose centre is `fraction` of the way along the arc. */
function getCircleStyle(fraction, size, radius) {
  return {
    width: size,
    height: size,
    left: HALO_SIZE / 2 + radius * (1 - Math.cos(fraction * Math.PI)) - size / 2,
    bottom: radius * Math.sin(fraction * Math.PI) - size / 2,
  };
}

/**
 * The sun on its dotted path above the horizon, with `children` inside the arc.
 * @prop {number | null} progress From 0 to 1. At either end the sun is half hidden by the
 *   horizon and has no halo. null draws no sun.
 */
export default function SunArc({ progress, children }) {
  const [radius, setRadius] = useState(MAX_RADIUS);
  const isSunUp = progress > 0 && progress < 1;

  function fitRadius({ nativeEvent: { layout } }) {
    setRadius(Math.min(MAX_RADIUS, (layout.width - HALO_SIZE) / 2));
  }

  return (
    <View onLayout={fitRadius} className="items-center border-b border-border">
      <View
        className="items-center justify-end overflow-hidden"
        style={{ width: 2 * radius + HALO_SIZE, height: radius + HALO_SIZE / 2 }}
      >
        {DOT_FRACTIONS.map((fraction) => (
          <View
            key={fraction}
            className={`absolute rounded-full ${fraction < progress ? "bg-[#E5A72E]" : "bg-textSecondary opacity-60"}`}
            style={getCircleStyle(fraction, DOT_SIZE, radius)}
          />
        ))}
        {isSunUp && (
          <View
            testID="sun-halo"
            className="absolute rounded-full bg-[#F2B84540]"
            style={getCircleStyle(progress, HALO_SIZE, radius)}
          />
        )}
        {progress !== null && (
          <View
            className="absolute rounded-full bg-[#F2B845]"
            style={getCircleStyle(progress, SUN_SIZE, radius)}
          />
        )}
        {children}
      </View>
    </View>
  );
}

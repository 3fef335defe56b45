import { Image } from "react-native";

import celebrationImage from "../assets/mascot-celebration.png";
import emptyImage from "../assets/mascot-empty.png";
import idleImage from "../assets/mascot-idle.png";

const IMAGES = { celebration: celebrationImage, empty: emptyImage, idle: idleImage };
const ASPECT_RATIO = 240 / 200;

/** @prop {"celebration" | "idle" | "empty"} variant */
export default function Mascot({ variant, width = 150 }) {
  return (
    <Image aria-hidden source={IMAGES[variant]} style={{ width, height: width / ASPECT_RATIO }} />
  );
}

/** Fills the gaps of react-native-web that the app's libraries run into. */
import { Animated, TextInput } from "react-native";

// A sheet's text input identifies itself through these two.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
HTMLInputElement.prototype.getScrollableNode = function getScrollableNode() {
  return this;
};

// The segmented control always asks for the native driver, which a browser does not have.
const createTimingAnimation = Animated.timing;
Animated.timing = (value, config) =>
  createTimingAnimation(value, { ...config, useNativeDriver: false });

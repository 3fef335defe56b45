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

// A browser scrolls even a clipped view to reveal a focused field. A phone never does.
document.addEventListener(
  "scroll",
  ({ target }) => {
    if (target instanceof Element && getComputedStyle(target).overflow === "hidden") {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

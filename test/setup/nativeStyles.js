/** Resolves class names with NativeWind's phone runtime, which the browser preview never runs. */
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

beforeEach(() => {
  setupAllComponents();
  registerCSS(process.env.NATIVE_CSS, { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"] });
});

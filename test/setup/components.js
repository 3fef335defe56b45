import { configure } from "@testing-library/react-native";
import { format } from "node:util";
import { Dimensions } from "react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// The test renderer has no native views, so it cannot give a sheet the handle of its list.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

setUpTests();
configure({ asyncUtilTimeout: 3000 });

// The preset's window has a font scale of 2.
const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window, screen: window });

let consoleProblems;

beforeEach(() => {
  jest.useFakeTimers();
  consoleProblems = [];
  for (const level of ["warn", "error"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => consoleProblems.push(format(...parts)));
  }
});

afterEach(() => {
  if (consoleProblems.length > 0) {
    throw new Error(`expected no console warning or error, received:\n${consoleProblems[0]}`);
  }
});

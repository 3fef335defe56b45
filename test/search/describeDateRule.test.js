import { FEASTS } from "../../src/features/calendar/lib/feasts";
import { describeDateRule } from "../../src/features/search/lib/describeDateRule";

test.each(["el", "en"])("explains exactly the feasts that are not fixed, in %s", (language) => {
  expect(FEASTS.filter((feast) => describeDateRule(feast, language))).toEqual(
    FEASTS.filter(({ rule }) => rule !== "fixed"),
  );
});

test.each([
  [-1, "Movable feast: 1 day before Easter."],
  [0, "Movable feast: on Easter Sunday."],
  [50, "Movable feast: 50 days after Easter."],
])("describes an Easter offset of %i", (offset, expectedText) => {
  expect(describeDateRule({ rule: "easterOffset", offset }, "en")).toBe(expectedText);
});

import { buildAgenda } from "../../src/features/agenda/lib/buildAgenda";
import { renderWidget } from "../../src/features/widget/drawing/renderWidget";
import { createWidgetContent } from "../../src/features/widget/lib/widgetContent";
import palettes from "../../src/shared/styles/palettes.json";
import { buildWidgetTrees } from "../fakes/fakeWidgets";
import { listLines, WIDE_SIZE } from "./widgetTree";

const SIZES = [
  { width: 130, height: 102 },
  { width: 130, height: 220 },
  { width: 276, height: 102 },
  { width: 276, height: 220 },
  WIDE_SIZE,
];

function buildTrees(style, startDate, size = WIDE_SIZE) {
  const [day] = buildAgenda({ startDate, dayCount: 1, contactLinks: [], birthdays: [] });
  return buildWidgetTrees(renderWidget(createWidgetContent({ day, style, language: "el" }), size));
}

describe.each(["A", "B"])("style %s", (style) => {
  test.each(SIZES)("shows the date and the top name at $width × $height", (size) => {
    expect(listLines([buildTrees(style, "2027-01-07", size)]).join(" ")).toMatch(/7 Ιαν.* Γιάννης/);
  });

  test("shows the feast on a day without names", () => {
    expect(listLines([buildTrees(style, "2027-01-04")])).toContain(
      "Σύναξη των Εβδομήκοντα Αποστόλων",
    );
  });

  test("is plain JSON after NativeWind's JSX runtime", () => {
    const trees = buildTrees(style, "2027-01-07", SIZES[1]);
    expect(JSON.parse(JSON.stringify(trees))).toStrictEqual(trees);
  });

  test("links to Today", () => {
    expect(buildTrees(style, "2027-01-07").light.props).toMatchObject({
      clickAction: "OPEN_URI",
      clickActionData: { uri: "rodi://today" },
    });
  });
});

test("has a tree for each theme", () => {
  expect(buildTrees("B", "2027-01-07")).toMatchObject({
    light: { props: { backgroundColor: palettes.light.background } },
    dark: { props: { backgroundColor: palettes.dark.background } },
  });
});

test("gives screen readers the date, names and counts", () => {
  expect(buildTrees("B", "2027-01-07").light.props.accessibilityLabel).toMatch(
    /^Πέμπτη 7 Ιανουαρίου\. Γιάννης, Ιωάννα, .*\. Γιορτές: 0\. Γενέθλια: 0$/,
  );
});

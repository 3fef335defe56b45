import { selectLayout } from "../../src/features/widget/lib/selectLayout";
import { wrapNames } from "../../src/features/widget/lib/wrapNames";

describe("selectLayout", () => {
  const layouts = [
    { width: 200, height: 200 },
    { width: 100, height: 100 },
  ];

  test("prefers the first layout while it is readable", () => {
    expect(selectLayout(layouts, { width: 180, height: 300 })).toMatchObject({
      width: 200,
      scale: 0.9,
    });
  });

  test("takes the layout that shrinks least when none is readable", () => {
    expect(selectLayout(layouts, { width: 300, height: 50 })).toMatchObject({
      width: 100,
      scale: 0.5,
    });
  });

  test("limits the scale of a very large widget", () => {
    expect(selectLayout(layouts, { width: 800, height: 800 }).scale).toBe(1.5);
  });
});

describe("wrapNames", () => {
  const names = ["Anna", "Zoe", "Christodoulos", "Eva"];

  test("breaks lines between names", () => {
    expect(wrapNames(names, { lineLength: 20, lineCount: 2 })).toBe(
      "Anna, Zoe,\nChristodoulos, Eva",
    );
  });

  test("drops the names that do not fit", () => {
    expect(wrapNames(names, { lineLength: 20, lineCount: 1 })).toBe("Anna, Zoe");
  });

  test("keeps a first name that is longer than a line", () => {
    expect(wrapNames(names, { lineLength: 2, lineCount: 1 })).toBe("Anna");
  });
});

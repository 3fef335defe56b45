import { isWithinEditDistance } from "../../../src/shared/lib/text/editDistance";

test.each(["mara", "marina", "marta", "maira"])("counts %s as one edit from maria", (word) => {
  expect([0, 1].map((editCount) => isWithinEditDistance(word, "maria", editCount))).toEqual([
    false,
    true,
  ]);
});

test("counts separate edits separately", () => {
  expect([1, 2].map((editCount) => isWithinEditDistance("daris", "maria", editCount))).toEqual([
    false,
    true,
  ]);
});

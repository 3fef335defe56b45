import { memoizeByWord } from "../../../src/shared/lib/text/memoizeByWord";

test("computes a repeated word once", () => {
  const compute = jest.fn((word) => word.length);
  const getLength = memoizeByWord(compute);

  expect([getLength("anna"), getLength("anna")]).toEqual([4, 4]);
  expect(compute).toHaveBeenCalledTimes(1);
});

test("evicts old words instead of growing without bound", () => {
  const getResult = memoizeByWord((word) => ({ word }));
  const firstResult = getResult("anna");

  for (let index = 0; index < 25_000; index++) {
    getResult(String(index));
  }

  expect(getResult("anna")).not.toBe(firstResult);
});

import { getPhoneticKey, listPhoneticKeys } from "../../../src/shared/lib/text/phoneticKeys";
import soundsBySpelling from "../../../src/shared/lib/text/soundsBySpelling.json";

test("gives a Greek word one key", () => {
  expect(listPhoneticKeys("γιωργοσ")).toEqual(["GIORGOS"]);
});

test("gives Greek homophones the same key", () => {
  expect(getPhoneticKey("ηρινη")).toBe(getPhoneticKey("ειρηνη"));
});

test.each([
  ["γιαννησ", ["giannis", "yannis", "yianis", "jannis", "giannhs"]],
  ["χρηστοσ", ["christos", "hristos", "khristos", "xrhstos"]],
  ["ευθυμησ", ["efthymis", "evthimis", "euthumhs", "ey8ymhs"]],
  ["μπαμπησ", ["mpampis", "babis", "bambis", "mpamphs"]],
  ["βαγγελησ", ["vangelis", "vagelis", "baggelhs", "wangelis"]],
  ["ξενια", ["xenia", "ksenia", "3enia"]],
])("finds the key of %s in each Greeklish spelling", (greekWord, spellings) => {
  const key = getPhoneticKey(greekWord);
  expect(spellings.filter((spelling) => !listPhoneticKeys(spelling).includes(key))).toEqual([]);
});

test("keeps «Εύη» and «Έφη» apart", () => {
  expect(listPhoneticKeys("evi")).not.toContain(getPhoneticKey("εφη"));
});

test("bounds the keys of a word with many ambiguous letters", () => {
  expect(listPhoneticKeys("xu".repeat(50)).length).toBeLessThanOrEqual(32);
});

test("keeps a character that the table lacks", () => {
  expect(listPhoneticKeys("kon/nos")).toEqual(["KON/NOS"]);
});

test("the table lists every prefix of each spelling", () => {
  const spellings = Object.values(soundsBySpelling).flatMap(Object.keys);
  const prefixes = spellings
    .filter(({ length }) => length > 1)
    .map((spelling) => spelling.slice(0, -1));
  expect(prefixes.filter((prefix) => !spellings.includes(prefix))).toEqual([]);
});

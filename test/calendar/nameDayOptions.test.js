import { listNameDayOptions } from "../../src/features/calendar/lib/nameDayOptions";

function listOptionIds(query) {
  return listNameDayOptions(query).map(({ nameDay }) => nameDay.id);
}

test("lists the primary feast of a name first", () => {
  expect(listOptionIds("maria")[0]).toBe("maria.dormition");
});

test("lists the other feasts of a name", () => {
  expect(listOptionIds("Μαίρη")).toContain("maria.entry-of-the-theotokos");
});

test("lists a name that the query nearly spells", () => {
  expect(listOptionIds("Dimitrsis")).toContain("dimitris.demetrius");
});

test("lists common names for an empty query", () => {
  expect(listOptionIds(" ")).toContain("giorgos.george");
});

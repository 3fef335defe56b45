import { listResultLabels, renderSearch, selectYear } from "../search/searchActions";

test.each([
  { date: "2025-01-10", year: 2025, expectedDate: "Wednesday 23 April 2025" },
  { date: "2025-01-10", year: 2027, expectedDate: "Monday 3 May 2027" },
  { date: "2024-01-10", year: 2024, expectedDate: "Monday 6 May 2024" },
])("finds Γεώργιος on $expectedDate with $year selected", async ({ date, year, expectedDate }) => {
  await renderSearch("Γεώργιος", { date });
  await selectYear(year);
  expect(listResultLabels()[0]).toBe(
    `Georgios · Γεώργιος, ${expectedDate}, St George the Great Martyr`,
  );
});

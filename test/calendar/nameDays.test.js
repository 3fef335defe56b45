import { createNameDays } from "../../src/features/calendar/lib/createNameDays";
import { getEasterDate } from "../../src/features/calendar/lib/easter";
import {
  DATA_VERSION,
  findNameDay,
  getAllSaintsDate,
  getNameDayDate,
  getNextNameDayDate,
  listFeastsOnDate,
  listNameDays,
  listNameDaysOfGroup,
  listNameDaysOnDate,
} from "../../src/features/calendar/lib/nameDays";
import { listDates } from "../../src/shared/lib/dates";

const SUPPORTED_YEARS = Array.from({ length: 200 }, (_, index) => 1900 + index);

function findPrimaryNameDay(name) {
  return listNameDays().find((nameDay) => nameDay.isPrimary && nameDay.names.includes(name));
}

/** Returns the distinct titles that lead the date `getDate(year)` over all supported years. */
function listLeadingTitles(getDate) {
  return [...new Set(SUPPORTED_YEARS.map((year) => listFeastsOnDate(getDate(year))[0].saint))];
}

const george = findPrimaryNameDay("Γεώργιος");
const anthony = findPrimaryNameDay("Αντώνιος");

describe("createNameDays", () => {
  const feastFields = { rule: "fixed", month: 1, day: 7, saint: "Πρόδρομος", saintEn: "Baptist" };
  const groupFields = { gender: "male", popularity: 99, names: ["Γιάννης"], latinNames: ["John"] };
  const feast = { id: "baptist", ...feastFields, nameGroups: [{ id: "giannis", ...groupFields }] };
  const nameGroupById = new Map([["giannis", feast.nameGroups[0]]]);
  const secondaryFeast = {
    id: "theologian",
    ...feastFields,
    month: 5,
    secondaryNameGroupIds: ["giannis"],
  };

  test("combines a name group with its primary feast", () => {
    expect(createNameDays(feast, nameGroupById)).toEqual([
      {
        ...feastFields,
        ...groupFields,
        id: "giannis.baptist",
        feastId: "baptist",
        nameGroupId: "giannis",
        isPrimary: true,
        dataVersion: DATA_VERSION,
      },
    ]);
  });

  test("resolves a secondary name group that another feast defines", () => {
    expect(createNameDays(secondaryFeast, nameGroupById)[0]).toMatchObject({
      id: "giannis.theologian",
      names: ["Γιάννης"],
      month: 5,
      isPrimary: false,
    });
  });

  test("gives a feast without names one NameDay that has the feast's id", () => {
    expect(createNameDays({ id: "baptist", ...feastFields }, nameGroupById)).toMatchObject([
      { id: "baptist", nameGroupId: null, names: [], latinNames: [], isPrimary: false },
    ]);
  });

  test("names a secondary name group id that no feast defines", () => {
    expect(() => createNameDays(secondaryFeast, new Map())).toThrow('"giannis"');
  });
});

describe("listNameDaysOnDate", () => {
  const nameDaysByDay = listDates("2027-01-01", 365).map(listNameDaysOnDate);

  function expectDescending(values) {
    expect(values).toEqual([...values].sort((first, second) => second - first));
  }

  test("lists St George on Easter Monday in a year that moves him", () => {
    expect(listNameDaysOnDate("2027-05-03")).toContain(george);
  });

  test("omits St George from 23 April in a year that moves him", () => {
    expect(listNameDaysOnDate("2027-04-23")).not.toContain(george);
  });

  test.each(["2027-02-28", "2028-02-29"])("lists St Cassian on %s", (date) => {
    expect(listNameDaysOnDate(date).flatMap((nameDay) => nameDay.names)).toContain("Κασσιανός");
  });

  test.each([
    [1900, 365],
    [2028, 366],
    [2099, 365],
  ])("lists every NameDay once in %i", (year, dayCount) => {
    const nameDays = listDates(`${year}-01-01`, dayCount).flatMap(listNameDaysOnDate);
    const expectedIds = listNameDays().map((nameDay) => nameDay.id);
    expect(nameDays.map((nameDay) => nameDay.id).sort()).toEqual(expectedIds.sort());
  });

  test("orders primary feasts first", () => {
    for (const nameDays of nameDaysByDay) {
      expectDescending(nameDays.map((nameDay) => Number(nameDay.isPrimary)));
    }
  });

  test.each([true, false])("orders NameDays with isPrimary %p by popularity", (isPrimary) => {
    for (const nameDays of nameDaysByDay) {
      const matchingNameDays = nameDays.filter((nameDay) => nameDay.isPrimary === isPrimary);
      expectDescending(matchingNameDays.map((nameDay) => nameDay.popularity));
    }
  });

  test("orders feasts without names last", () => {
    for (const nameDays of nameDaysByDay) {
      expectDescending(nameDays.map((nameDay) => Number(nameDay.names.length > 0)));
    }
  });

  test.each([
    "2027-02-29",
    "2027-04-31",
    "2027-13-01",
    "2027-01-00",
    "2027-1-7",
    "2027-01-07T00:00",
    "",
    undefined,
    new Date(0),
  ])("rejects the date %p", (date) => {
    expect(() => listNameDaysOnDate(date)).toThrow("date must be an existing YYYY-MM-DD date");
  });

  test.each(["1899-12-31", "2100-01-01"])("rejects %s as out of range", (date) => {
    expect(() => listNameDaysOnDate(date)).toThrow(RangeError);
  });
});

describe("listFeastsOnDate", () => {
  test("has a feast on every day of a leap year", () => {
    const dates = listDates("2028-01-01", 366);
    expect(dates.filter((date) => listFeastsOnDate(date).length === 0)).toEqual([]);
  });

  test("returns the id and both titles of the day's main feast first", () => {
    const { feastId, saint, saintEn } = anthony;
    expect(listFeastsOnDate("2027-01-17")[0]).toEqual({ id: feastId, saint, saintEn });
  });

  test("puts Easter first in every year", () => {
    expect(listLeadingTitles(getEasterDate)).toEqual([expect.stringContaining("Πάσχα")]);
  });

  test("puts St George first in every year", () => {
    expect(listLeadingTitles((year) => getNameDayDate(george, year))).toEqual([george.saint]);
  });

  test("puts St Mark before the other feasts of Easter Tuesday", () => {
    expect(listFeastsOnDate("2027-05-04")[0].saint).toContain("Μάρκος");
  });

  test.each([
    ["Ευαγγελισμός", "03-25"],
    ["Σπυρίδων", "12-12"],
  ])("puts %s before any movable feast on %s", (title, monthDay) => {
    expect(listLeadingTitles((year) => `${year}-${monthDay}`)).toEqual([
      expect.stringContaining(title),
    ]);
  });

  test("puts a movable feast before a lesser fixed one", () => {
    expect(listFeastsOnDate("2027-06-27")[0].id).toBe("all-saints");
  });
});

describe("getNextNameDayDate", () => {
  test.each([
    ["before the feast", "2027-01-16", "2027-01-17"],
    ["on the feast", "2027-01-17", "2027-01-17"],
    ["after the feast", "2027-01-18", "2028-01-17"],
  ])("returns the next date when currentDate is %s", (_, currentDate, expectedDate) => {
    expect(getNextNameDayDate(anthony, currentDate)).toBe(expectedDate);
  });

  test("applies a movable rule to the next year", () => {
    expect(getNextNameDayDate(george, "2026-04-24")).toBe("2027-05-03");
  });

  test("returns null after the last occurrence in 2099", () => {
    expect(getNextNameDayDate(anthony, "2099-01-18")).toBeNull();
  });

  test("rejects a currentDate that does not exist", () => {
    expect(() => getNextNameDayDate(anthony, "2027-02-29")).toThrow('received "2027-02-29"');
  });
});

describe("findNameDay", () => {
  test("finds every NameDay by its id", () => {
    expect(listNameDays().filter((nameDay) => findNameDay(nameDay.id) !== nameDay)).toEqual([]);
  });

  test.each(["unknown.feast", `unknown.${george.feastId}`, "constructor", null])(
    "returns undefined for the id %p",
    (id) => {
      expect(findNameDay(id)).toBeUndefined();
    },
  );
});

describe("listNameDaysOfGroup", () => {
  const anna = findPrimaryNameDay("Άννα");

  test("puts the primary feast first", () => {
    expect(listNameDaysOfGroup(anna.nameGroupId)[0]).toBe(anna);
  });

  test("lists every feast of the name", () => {
    const nameDays = listNameDaysOfGroup(anna.nameGroupId);
    const dates = nameDays.map((nameDay) => getNameDayDate(nameDay, 2027));
    expect(dates).toEqual(expect.arrayContaining(["2027-07-25", "2027-12-09"]));
  });

  test.each(["unknown", null])("returns an empty list for the id %p", (nameGroupId) => {
    expect(listNameDaysOfGroup(nameGroupId)).toEqual([]);
  });
});

test("getAllSaintsDate returns the eighth Sunday after Easter", () => {
  expect(getAllSaintsDate(2027)).toBe("2027-06-27");
});

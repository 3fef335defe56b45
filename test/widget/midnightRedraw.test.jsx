import { createServices } from "../helpers/renderApp";
import { placeWidget } from "./placeWidget";
import { listLines } from "./widgetTree";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function placeWidgetAt2350(date, timeZone) {
  return placeWidget(createServices({ date, time: "23:50", timeZone, language: "el" }));
}

test.each(["Europe/Athens", "Australia/Melbourne", "America/Los_Angeles"])(
  "shows 7 January and Γιάννης after midnight in %s, with the app closed",
  async (timeZone) => {
    const drawings = await placeWidgetAt2350("2027-01-06", timeZone);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(listLines(drawings)).toEqual(["Πέμπτη", "7 Ιαν", "Γιάννης", "Ιωάννα", "Πρόδρομος"]);
  },
);

test("shows 6 January until midnight", async () => {
  const drawings = await placeWidgetAt2350("2027-01-06");
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS - 1);
  expect(listLines(drawings)).toEqual(["Τετάρτη", "6 Ιαν", "Φωτεινή", "Φώτης", "Ουρανία"]);
});

test("shows the next date after the 23-hour day of a clock change", async () => {
  const drawings = await placeWidgetAt2350("2027-03-27");
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS + 23 * HOUR_MS);
  expect(listLines(drawings)).toContain("29 Μαρ");
});

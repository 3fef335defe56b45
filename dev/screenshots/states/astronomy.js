const { pressButton } = require("../../browser/actions");

const GRANTED = { locationPermission: "granted" };
const DENIED = { locationPermission: "denied" };
const TROMSO = { ...GRANTED, coordinates: "69.65,18.96", timeZone: "Europe/Oslo" };
const MELBOURNE = { coordinates: "-37.81,144.96", timeZone: "Australia/Melbourne" };

function scrollToStrip(page, strings) {
  return page.getByRole("button", { name: strings.astronomy.title }).scrollIntoViewIfNeeded();
}

function openScreen(page, strings) {
  return pressButton(page, strings.astronomy.title);
}

async function openPicker(page, strings) {
  await openScreen(page, strings);
  await pressButton(page, new RegExp(`^${strings.astronomy.location},`));
}

async function searchCity(page, strings, query) {
  await openPicker(page, strings);
  await page.getByRole("searchbox").fill(query);
}

function createScreenState(name, parameters) {
  return { name, parameters, open: openScreen };
}

function createFallbackState(name, reason, parameters) {
  async function open(page, strings) {
    const { fallbackReasons, timesForAthens } = strings.astronomy;
    await openScreen(page, strings);
    const notice = page.getByText(fallbackReasons[reason] ?? timesForAthens);
    await notice.waitFor({ timeout: 20_000 });
    await notice.evaluate((element) => element.scrollIntoView({ block: "center" }));
  }
  return { name, parameters, open };
}

module.exports = [
  { name: "sun-moon-strip", parameters: DENIED, open: scrollToStrip },
  { name: "sun-moon-strip-zone", parameters: { ...DENIED, ...MELBOURNE }, open: scrollToStrip },
  {
    name: "sun-moon-strip-polar",
    parameters: { ...TROMSO, date: "2027-01-04" },
    open: scrollToStrip,
  },
  createScreenState("sun-moon", { ...GRANTED, time: "10:40" }),
  createScreenState("sun-moon-night", { ...GRANTED, date: "2027-01-22", time: "21:00" }),
  createScreenState("sun-moon-no-moonrise", { ...GRANTED, date: "2027-01-28" }),
  createScreenState("sun-moon-southern", { ...GRANTED, ...MELBOURNE, date: "2027-01-12" }),
  createScreenState("sun-moon-zone", { ...DENIED, ...MELBOURNE, date: "2027-01-07" }),
  createScreenState("sun-moon-polar-day", { ...TROMSO, date: "2027-06-21" }),
  createScreenState("sun-moon-polar-night", { ...TROMSO, date: "2027-01-04" }),
  createFallbackState("sun-moon-not-asked", "undetermined", { locationPermission: "undetermined" }),
  createFallbackState("sun-moon-denied", "denied", DENIED),
  createFallbackState("sun-moon-blocked", "blocked", { locationPermission: "blocked" }),
  createFallbackState("sun-moon-off", "servicesOff", { ...GRANTED, locationSignal: "off" }),
  createFallbackState("sun-moon-locating", "locating", { ...GRANTED, locationSignal: "none" }),
  createFallbackState("sun-moon-timed-out", "timedOut", { ...GRANTED, locationSignal: "none" }),
  createFallbackState("sun-moon-failed", "failed", { failing: "location" }),
  { name: "sun-moon-cities", open: openPicker },
  { name: "sun-moon-cities-search", open: (page, strings) => searchCity(page, strings, "ale") },
  { name: "sun-moon-cities-empty", open: (page, strings) => searchCity(page, strings, "Tokyo") },
  {
    name: "sun-moon-city-next-day",
    async open(page, strings) {
      await searchCity(page, strings, "Alexandroupoli");
      await page.getByRole("radio").click();
      await pressButton(page, strings.astronomy.nextDay);
    },
  },
];

import {
  generateDays,
  getFullMoonErrorSeconds,
  getIlluminationErrorPoints,
  getMoonErrorSeconds,
  getSunErrorSeconds,
} from "../../benchmark/astronomyReference";

function getMaxError(days, getError) {
  return Math.max(...days.map(getError));
}

describe.each([
  [0, 60],
  [60, 66.56],
])("at latitudes from %d° to %d°", (minLatitude, maxLatitude) => {
  const days = generateDays(150, minLatitude, maxLatitude);

  test("sunrise and sunset are within 10 s of astronomy-engine", () => {
    expect(getMaxError(days, getSunErrorSeconds)).toBeLessThan(10);
  });

  test("moonrise and moonset are within 30 s of astronomy-engine", () => {
    expect(getMaxError(days, getMoonErrorSeconds)).toBeLessThan(30);
  });
});

test("illumination is within 0.2 points of astronomy-engine", () => {
  expect(getMaxError(generateDays(150, 0, 60), getIlluminationErrorPoints)).toBeLessThan(0.2);
});

test("the next full moon is within a minute of astronomy-engine", () => {
  expect(getMaxError(generateDays(150, 0, 60), getFullMoonErrorSeconds)).toBeLessThan(60);
});

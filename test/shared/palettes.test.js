import palettes from "../../src/shared/styles/palettes.json";

const MIN_TEXT_CONTRAST = 4.5;
const SUBTLE_GROUNDS = ["background", "surface", "accentSubtle", "birthdaySubtle", "holidaySubtle"];
const TEXT_COLORS = ["textPrimary", "textSecondary", "accent", "birthday", "holiday"];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SUBTLE_GROUNDS.map((ground) => [text, ground])),
  ["onAccent", "accent"],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(palettes))(
  "keeps all text of the %s palette readable",
  (_name, palette) => {
    const failingPairs = COLOR_PAIRS.filter(
      ([text, ground]) => getContrast(palette[text], palette[ground]) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  },
);

const palettes = require("./src/shared/styles/palettes.json");
const { fontFamilies, textSizes } = require("./src/shared/styles/typography.json");

module.exports = {
  content: ["./src/**/*.{js,jsx}", "./dev/**/*.jsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Android picks a weight by family name, so `font-bold` sets the family and no `fontWeight`.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: fontFamilies,
    fontSize: Object.fromEntries(
      Object.entries(textSizes).map(([name, { fontSize, lineHeight }]) => [
        name,
        [`${fontSize}px`, `${lineHeight}px`],
      ]),
    ),
    extend: {
      // ThemeProvider sets these variables from the active palette.
      colors: Object.fromEntries(
        Object.keys(palettes.light).map((token) => [token, `var(--${token})`]),
      ),
      borderRadius: { chip: "24px", card: "20px", button: "16px", sheet: "24px" },
      spacing: { margin: "20px", touch: "48px" },
    },
  },
};

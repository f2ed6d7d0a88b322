const { fontFamilies, palettes, radii, tintOpacity, tones } = require("./theme.config");

/** Converts "#0057FF" to "0 87 255", the form that opacity modifiers need. */
function convertToChannels(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16))
    .join(" ");
}

function createVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--color-${name}`, convertToChannels(color)]),
  );
}

const colors = Object.fromEntries([
  ...Object.keys(palettes.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
  ...tones.map((tone) => [`${tone}-tint`, `rgb(var(--color-${tone}) / ${tintOpacity})`]),
]);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./{app,components,constants}/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  // NativeWind throws in a browser with "media". The variables below still follow the system.
  darkMode: "class",
  corePlugins: {
    // Android loads each weight as its own family, so font-bold selects a family, not a weight.
    fontWeight: false,
    // The phone has no CSS reset, and this one lowers the contrast of empty inputs in the preview.
    preflight: false,
  },
  theme: { extend: { colors, fontFamily: fontFamilies, borderRadius: radii } },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": createVariables(palettes.light),
        "@media (prefers-color-scheme: dark)": { ":root": createVariables(palettes.dark) },
      }),
  ],
};

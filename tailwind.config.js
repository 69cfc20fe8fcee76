const { COLORS, FONT_FAMILIES } = require("./lib/theme.ts");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // These plugins emit CSS variables, and NativeWind remounts a view that gains one after mounting.
  corePlugins: { backgroundOpacity: false, borderOpacity: false, textOpacity: false },
  theme: {
    colors: { ...COLORS, transparent: "transparent" },
    // On the phone, NativeWind's preset extends `sans` and `mono`, which only an extension overrides.
    extend: { fontFamily: FONT_FAMILIES },
  },
};

import type { Config } from "tailwindcss";
import defaults from "tailwindcss/defaultTheme";
import plugin from "tailwindcss/plugin";
import { PALETTES, type Palette } from "./tokens";

const channels = (hex: string): string =>
  [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16)).join(" ");
const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, channels(hex)]));

/** Only text grows with a browser's text size, as on phones: larger gaps would take its room. */
const inPixels = (scale: Record<string, string>): Record<string, string> =>
  Object.fromEntries(
    Object.entries(scale).map(([name, size]) => [
      name,
      size.endsWith("rem") ? `${Number.parseFloat(size) * 16}px` : size,
    ]),
  );

export default {
  // Both apps list the same files, because NativeWind writes their styles to one shared place.
  content: [
    "../../packages/ui/src/**/*.tsx",
    "../{mobile,backoffice}/{app,features,lib}/**/*.{ts,tsx}",
  ],
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: {
    // Replaces Tailwind's colours, so that a screen can name only tokens.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(
        Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
    },
    spacing: inPixels(defaults.spacing),
    borderRadius: inPixels(defaults.borderRadius),
    extend: {
      fontFamily: {
        regular: ["FiraGO-Regular", "system-ui", "sans-serif"],
        strong: ["FiraGO-SemiBold", "system-ui", "sans-serif"],
      },
      maxWidth: { column: "624px", wide: "1280px" },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ":root": variables(PALETTES.light), ".dark:root": variables(PALETTES.dark) }),
    ),
  ],
} satisfies Config;

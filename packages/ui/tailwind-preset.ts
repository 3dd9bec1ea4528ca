import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { PALETTES, type Palette } from "./tokens";

const channels = (hex: string): string =>
  [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16)).join(" ");
const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, channels(hex)]));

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

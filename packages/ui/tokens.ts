const light = {
  page: "#f1f4f7",
  card: "#ffffff",
  field: "#bcdefb",
  tint: "#e3f0fc",
  line: "#d9e1e8",
  ink: "#101a24",
  muted: "#495e6e",
  deep: "#0d4da0",
  primary: "#1671c0",
  "on-primary": "#ffffff",
  success: "#14683a",
  "success-tint": "#dcf3e4",
  warning: "#7d4a00",
  "warning-tint": "#fdefd2",
  danger: "#b01f24",
  "danger-tint": "#fde5e5",
  scrim: "#000000",
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...light,
  page: "#0a0e13",
  card: "#161d26",
  field: "#17344f",
  tint: "#14283b",
  line: "#2b3744",
  ink: "#f1f5f9",
  muted: "#a5b6c5",
  deep: "#9ccdf8",
  success: "#7fdca4",
  "success-tint": "#12301f",
  warning: "#f5c670",
  "warning-tint": "#362808",
  danger: "#ff9f9f",
  "danger-tint": "#3d1618",
};

export const PALETTES = { light, dark };

/** Welcome's backdrop, the same in both themes. */
export const BRAND_GRADIENT = [light.primary, light.deep] as const;

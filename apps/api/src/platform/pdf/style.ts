/** The app's light colours, for paper. */
export const INK = {
  text: "#16222e",
  muted: "#4a5e6e",
  primary: "#1670c0",
  rule: "#d5dde4",
  tint: "#e8f2fc",
  danger: "#b3261e",
  warning: "#8a5300",
  success: "#1b6b3a",
} as const;
export type Ink = keyof typeof INK;

export interface TextStyle {
  size?: number;
  bold?: boolean;
  ink?: Ink;
  align?: "left" | "center" | "right";
}

/** In points. */
export const PAGE = { margin: 48, footer: 16, textSize: 10, lineGap: 2 } as const;

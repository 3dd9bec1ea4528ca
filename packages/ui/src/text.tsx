import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text as NativeText, Platform, type TextProps, type TextStyle } from "react-native";
import { cn } from "./class-names";

// Georgian letters need tall lines.
const textStyle = cva("min-w-0 max-w-full font-regular text-ink", {
  variants: {
    variant: {
      title: "font-strong text-2xl leading-9",
      heading: "font-strong text-lg leading-7",
      figure: "font-strong text-3xl leading-10",
      strong: "font-strong text-base leading-6",
      body: "text-base leading-6",
      label: "font-strong text-sm leading-5",
      muted: "text-sm leading-5 text-muted",
      caption: "text-xs leading-5 text-muted",
    },
  },
  defaultVariants: { variant: "body" },
});

const HEADING_LEVELS: Record<string, number> = { title: 1, heading: 2 };
/** Large type grows less, as in the systems' own text styles, so that a long word still fits. */
const LARGEST_SCALES: Record<string, number> = { title: 1.4, figure: 1.5 };

export function Text({
  variant,
  className,
  style,
  maxFontSizeMultiplier = LARGEST_SCALES[variant ?? "body"],
  ...props
}: TextProps & VariantProps<typeof textStyle>): ReactNode {
  const level = HEADING_LEVELS[variant ?? "body"];
  const heading = level ? { role: "heading" as const, "aria-level": level } : null;
  const capsInCss = Platform.OS === "web" && Boolean(maxFontSizeMultiplier);
  return (
    <NativeText
      {...heading}
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={capsInCss ? [{ "--cap": String(maxFontSizeMultiplier) } as TextStyle, style] : style}
      className={cn(textStyle({ variant }), capsInCss && "capped", className)}
    />
  );
}

import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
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

export function Text({
  variant,
  className,
  ...props
}: TextProps & VariantProps<typeof textStyle>): ReactNode {
  const level = HEADING_LEVELS[variant ?? "body"];
  const heading = level ? { role: "heading" as const, "aria-level": level } : null;
  return <NativeText {...heading} {...props} className={cn(textStyle({ variant }), className)} />;
}

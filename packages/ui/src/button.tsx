import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorToken } from "../tokens";
import { cn } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";
import { useColors } from "./theme";

const VARIANTS = {
  primary: { fill: "bg-primary", text: "text-on-primary", color: "on-primary" },
  secondary: { fill: "bg-field", text: "text-deep", color: "deep" },
  /** A white pill on the page or a card. */
  raised: { fill: "bg-card shadow-sm shadow-scrim/10", text: "text-deep", color: "deep" },
  /** A white pill on blue. */
  inverse: { fill: "bg-on-primary", text: "text-primary", color: "primary" },
  plain: { fill: "", text: "text-deep", color: "deep" },
  danger: { fill: "bg-danger-tint", text: "text-danger", color: "danger" },
} satisfies Record<string, { fill: string; text: string; color: ColorToken }>;

const pill = cva("max-w-full flex-row items-center justify-center gap-2 rounded-full py-2", {
  variants: { small: { true: "px-4", false: "min-h-[48px] px-6" } },
});

interface ButtonProps extends Omit<TappableProps, "children"> {
  variant?: keyof typeof VARIANTS;
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
  /** Shown in place of `label`, when a screen reader needs more than the eye does. */
  text?: string;
}

export function Button({
  variant = "primary",
  small = false,
  icon,
  busy,
  text,
  className,
  ...props
}: ButtonProps): ReactNode {
  const look = VARIANTS[variant];
  const colors = useColors();
  return (
    <Tappable
      {...props}
      disabled={props.disabled || busy}
      aria-busy={busy}
      className={cn(pill({ small }), look.fill, className)}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[look.color]} />
      ) : (
        icon && <Icon name={icon} color={look.color} />
      )}
      <Text variant={small ? "label" : "strong"} className={cn("shrink text-center", look.text)}>
        {text ?? props.label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, "children"> {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
}

export function IconButton({
  icon,
  variant = "raised",
  color,
  className,
  ...props
}: IconButtonProps): ReactNode {
  const look = VARIANTS[variant];
  return (
    <Tappable
      {...props}
      className={cn(
        "h-[44px] w-[44px] items-center justify-center rounded-full",
        look.fill,
        className,
      )}
    >
      <Icon name={icon} size={22} color={color ?? look.color} />
    </Tappable>
  );
}

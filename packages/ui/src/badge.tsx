import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorToken } from "../tokens";
import { cn } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export const TONES = {
  neutral: { fill: "bg-page", text: "text-muted", color: "muted" },
  info: { fill: "bg-tint", text: "text-deep", color: "deep" },
  success: { fill: "bg-success-tint", text: "text-success", color: "success" },
  warning: { fill: "bg-warning-tint", text: "text-warning", color: "warning" },
  danger: { fill: "bg-danger-tint", text: "text-danger", color: "danger" },
} satisfies Record<string, { fill: string; text: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;

interface BadgeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ text, tone = "info", icon, className }: BadgeProps): ReactNode {
  const look = TONES[tone];
  return (
    <View
      className={cn(
        "max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-0.5",
        look.fill,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={look.color} />}
      <Text variant="label" className={cn("shrink text-xs leading-5", look.text)}>
        {text}
      </Text>
    </View>
  );
}

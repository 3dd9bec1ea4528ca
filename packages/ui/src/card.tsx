import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { cn } from "./class-names";
import { Text } from "./text";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      {...props}
      className={cn("gap-3 rounded-3xl bg-card p-4 shadow-sm shadow-scrim/10", className)}
    />
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A heading with what belongs under it. */
export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-1">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

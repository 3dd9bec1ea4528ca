import { Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const percent = Math.floor(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="min-w-[10rem] gap-1"
    >
      <Text variant="muted">{`${label}: ${percent}%`}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-field">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

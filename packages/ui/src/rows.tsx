import { useT } from "@car-auction/client";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "./badge";
import { IconButton } from "./button";
import { Icon, type IconName } from "./icon";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";
import { toast } from "./toast";

/** A name and its value, on one line while they fit. */
export function Fact({
  label,
  value,
  strong,
}: {
  label: string;
  value: string;
  strong?: boolean;
}): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text variant={strong ? "strong" : "muted"} className="shrink">
        {label}
      </Text>
      <Text variant={strong ? "strong" : "body"} className="shrink">
        {value}
      </Text>
    </View>
  );
}

export function CopyFact({ label, value }: { label: string; value: string }): ReactNode {
  const t = useT();
  const copy = async (): Promise<void> => {
    if (await setStringAsync(value)) toast(t("common.copied"));
  };
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="muted">{label}</Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </View>
      <IconButton
        variant="secondary"
        icon="copy-outline"
        label={t("common.copy", { what: label })}
        onPress={copy}
      />
    </View>
  );
}

interface MenuRowProps extends Omit<TappableProps, "children"> {
  icon: IconName;
  detail?: string;
  badge?: string;
}

export function MenuRow({ icon, label, detail, badge, ...props }: MenuRowProps): ReactNode {
  return (
    <Tappable
      {...props}
      label={[label, detail, badge].filter(Boolean).join(", ")}
      className="flex-row items-center gap-3 py-1"
    >
      <View className="h-[40px] w-[40px] items-center justify-center rounded-full bg-tint">
        <Icon name={icon} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="muted">{detail}</Text> : null}
      </View>
      {badge ? <Badge text={badge} className="shrink self-center" /> : null}
      <Icon name="chevron-forward-outline" size={18} color="muted" />
    </Tappable>
  );
}

import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface AccordionProps {
  label: string;
  /** Shown at the end of the row, such as an amount. */
  value?: string;
  leading?: ReactNode;
  startOpen?: boolean;
  children: ReactNode;
}

export function Accordion({
  label,
  value,
  leading,
  startOpen = false,
  children,
}: AccordionProps): ReactNode {
  const [open, setOpen] = useState(startOpen);
  return (
    <View>
      <Tappable
        label={value ? `${label}, ${value}` : label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-2 py-1"
      >
        {leading}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text className="shrink">{label}</Text>
          {value ? (
            <Text variant="strong" className="shrink">
              {value}
            </Text>
          ) : null}
        </View>
        <Icon name={open ? "chevron-up-outline" : "chevron-down-outline"} size={18} color="muted" />
      </Tappable>
      {open && <View className="gap-2 pb-2">{children}</View>}
    </View>
  );
}

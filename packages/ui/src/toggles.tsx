import * as CheckboxPrimitive from "@rn-primitives/checkbox";
import * as SwitchPrimitive from "@rn-primitives/switch";
import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "./class-names";
import { Icon } from "./icon";
import { Text } from "./text";

interface ChoiceProps {
  label: string;
  /** A second line for a toggle; a count or note at the end of a checkbox's row. */
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

const rowStyle = (disabled?: boolean): string =>
  cn("min-h-[44px] flex-row items-center gap-3 py-1 active:opacity-70", disabled && "opacity-50");

export function Toggle({ label, detail, checked, disabled, onChange }: ChoiceProps): ReactNode {
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      checked={checked}
      disabled={disabled}
      onCheckedChange={onChange}
      className={rowStyle(disabled)}
    >
      <View className="flex-1">
        <Text className="text-left">{label}</Text>
        {detail ? (
          <Text variant="muted" className="text-left">
            {detail}
          </Text>
        ) : null}
      </View>
      <View
        className={cn(
          "h-[30px] w-[50px] justify-center rounded-full px-[3px]",
          checked ? "items-end bg-primary" : "items-start bg-muted/70",
        )}
      >
        <View className="h-[24px] w-[24px] rounded-full bg-on-primary" />
      </View>
    </SwitchPrimitive.Root>
  );
}

export function Checkbox({ label, detail, checked, disabled, onChange }: ChoiceProps): ReactNode {
  return (
    <CheckboxPrimitive.Root
      aria-label={detail ? `${label}, ${detail}` : label}
      checked={checked}
      disabled={disabled}
      onCheckedChange={onChange}
      className={rowStyle(disabled)}
    >
      <View
        className={cn(
          "h-[24px] w-[24px] items-center justify-center rounded-lg border-2",
          checked ? "border-primary bg-primary" : "border-muted",
        )}
      >
        {checked && <Icon name="checkmark-outline" size={18} color="on-primary" />}
      </View>
      <Text className="flex-1 text-left">{label}</Text>
      {detail ? <Text variant="muted">{detail}</Text> : null}
    </CheckboxPrimitive.Root>
  );
}

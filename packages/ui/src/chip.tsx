import type { ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";
import { cn } from "./class-names";
import { tick } from "./feedback";
import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface ChipProps {
  label: string;
  /** Shown in place of `label`. */
  text?: string;
  /** Leave out for a chip that acts rather than toggles. */
  selected?: boolean;
  role?: "checkbox" | "radio";
  icon?: IconName;
  trailingIcon?: IconName;
  onPress(): void;
}

export function Chip({
  label,
  text,
  selected,
  role = "checkbox",
  icon,
  trailingIcon,
  onPress,
}: ChipProps): ReactNode {
  const color = selected ? "on-primary" : "deep";
  const press = (): void => {
    tick();
    onPress();
  };
  // A browser presses only buttons with the space bar.
  const spaceBar = Platform.OS === "web" &&
    selected !== undefined && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " ") return;
        event.preventDefault();
        press();
      },
    };
  return (
    <Tappable
      label={label}
      onPress={press}
      className="max-w-full justify-center"
      {...(selected !== undefined && { role, "aria-checked": selected })}
      {...spaceBar}
    >
      <View
        className={cn(
          "min-h-[36px] flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-1",
          selected ? "border-primary bg-primary" : "border-line bg-card",
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" className={cn("shrink", selected ? "text-on-primary" : "text-deep")}>
          {text ?? label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Tappable>
  );
}

interface SegmentsProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
}

/** One choice among a few. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  scroll,
}: SegmentsProps<Value>): ReactNode {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn("flex-row gap-x-2", scroll ? "px-4" : "flex-wrap")}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 grow-0">
      {group}
    </ScrollView>
  );
}

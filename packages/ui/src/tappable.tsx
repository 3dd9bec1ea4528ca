import { router } from "expo-router";
import type { ReactNode } from "react";
import { type GestureResponderEvent, Platform, Pressable, type PressableProps } from "react-native";
import { cn } from "./class-names";

export interface TappableProps extends Omit<PressableProps, "aria-label" | "accessibilityLabel"> {
  /** What a screen reader says. Required, so that an unlabelled control does not compile. */
  label: string;
  /** An app route. Makes this a link, which a browser can open in a new tab. */
  href?: string;
}

/** The base of every control: labelled, thumb-sized, and visibly pressed. */
export function Tappable({
  label,
  href,
  onPress,
  className,
  disabled,
  ...props
}: TappableProps): ReactNode {
  const press = (event: GestureResponderEvent): void => {
    onPress?.(event);
    const { metaKey, ctrlKey, shiftKey } = (event ?? {}) as object as Partial<MouseEvent>;
    if (!href || metaKey || ctrlKey || shiftKey) return;
    event?.preventDefault();
    router.navigate(href);
  };
  const anchor =
    Platform.OS === "web" && href && !disabled
      ? { href: `${process.env.EXPO_BASE_URL ?? ""}${href}` }
      : null;
  return (
    <Pressable
      role={href ? "link" : "button"}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={cn(
        "min-h-[44px] min-w-[44px] active:opacity-70",
        disabled && "opacity-50",
        className,
      )}
      {...anchor}
      {...props}
    />
  );
}

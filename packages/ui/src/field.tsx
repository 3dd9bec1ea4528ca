import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { cn } from "./class-names";
import { Text } from "./text";
import { useColors } from "./theme";

export interface Captions {
  label: string;
  /** Keeps the label for screen readers only, as on a search field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export const FIELD_BOX = "min-h-[48px] flex-row items-center gap-2 rounded-2xl bg-field px-4";

/** A control with its label above and its hint or error below. */
export function Captioned({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: Captions & { children: ReactNode }): ReactNode {
  return (
    <View className={cn("gap-1", className)}>
      {!hideLabel && (
        <Text variant="label" className="px-1">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="muted" className="px-1 text-danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface FieldProps extends Captions, Omit<TextInputProps, "className"> {
  leading?: ReactNode;
  trailing?: ReactNode;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  leading,
  trailing,
  inputClassName,
  ...input
}: FieldProps): ReactNode {
  const colors = useColors();
  return (
    <Captioned {...{ label, hideLabel, hint, error, className }}>
      <View
        className={cn(
          FIELD_BOX,
          "web:focus-within:outline web:focus-within:outline-2 web:focus-within:outline-deep",
          trailing && "pr-1",
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          textAlignVertical={input.multiline ? "top" : "center"}
          {...input}
          className={cn(
            "min-h-[48px] w-0 min-w-0 flex-1 py-3 font-regular text-base text-ink bare-input",
            input.multiline && "min-h-[112px]",
            inputClassName,
          )}
        />
        {trailing}
      </View>
    </Captioned>
  );
}

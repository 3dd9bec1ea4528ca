import type { ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from "react-native-keyboard-controller";

export const KeyboardRoot = KeyboardProvider;

/** Scrolls the focused field clear of the keyboard. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={72} keyboardShouldPersistTaps="handled" {...props} />
  );
}

/** Shrinks to the room above the keyboard. `top` is its own distance from the top of the screen. */
export function AboveKeyboard({
  top = 0,
  children,
}: {
  top?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

import { Fragment, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

// Browsers keep the focused field in view themselves.
export const KeyboardRoot = Fragment;
export const FormScroll = ScrollView;

export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-1">{children}</View>;
}

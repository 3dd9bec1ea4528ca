import { SECOND } from "@car-auction/rules/time";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { OverEverything } from "./over-everything";
import { Tappable } from "./tappable";
import { Text } from "./text";

export interface ToastOptions {
  failed?: boolean;
  action?: { label: string; onPress(): void };
}

const useSnack = create<{ snack: (ToastOptions & { message: string }) | null }>(() => ({
  snack: null,
}));
const dismiss = (): void => useSnack.setState({ snack: null });

export function showSnackbar(message: string, options: ToastOptions = {}): void {
  useSnack.setState({ snack: { message, ...options } });
}

export function Snackbar(): ReactNode {
  const { snack } = useSnack();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!snack) return;
    const timer = setTimeout(dismiss, (snack.action || snack.failed ? 8 : 3) * SECOND);
    return () => clearTimeout(timer);
  }, [snack]);

  return (
    <OverEverything>
      <View
        role="status"
        aria-live="polite"
        pointerEvents="box-none"
        className="absolute inset-x-4 items-center"
        style={{ bottom: bottom + 92 }}
      >
        {snack && (
          <View
            pointerEvents={snack.action ? "auto" : "none"}
            className="min-h-[48px] max-w-full flex-row items-center gap-3 rounded-3xl bg-ink px-5"
          >
            <Text variant="label" className="shrink py-3 text-page">
              {snack.message}
            </Text>
            {snack.action && (
              <Tappable
                label={snack.action.label}
                className="justify-center"
                onPress={() => {
                  dismiss();
                  snack.action?.onPress();
                }}
              >
                <Text variant="label" className="text-page underline">
                  {snack.action.label}
                </Text>
              </Tappable>
            )}
          </View>
        )}
      </View>
    </OverEverything>
  );
}

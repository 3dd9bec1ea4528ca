import { useT } from "@car-auction/client";
import { createContext, type ReactNode, useContext } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./button";
import { AboveKeyboard } from "./keyboard";
import { Rise } from "./motion";
import { Text } from "./text";

/** Shown at the top of every sheet, which would otherwise dim or cover it. */
export const SheetBanner = createContext<ReactNode>(null);

export interface SheetProps {
  open: boolean;
  title: string;
  onClose(): void;
  /** Stays in view, above the keyboard, while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A drawer from the bottom; a centred dialog in a wide window. It holds focus and gives it back. */
export function Sheet({ open, title, onClose, footer, children }: SheetProps): ReactNode {
  const t = useT();
  const banner = useContext(SheetBanner);
  const { top, bottom } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard>
        <View
          className="flex-1 justify-end md:justify-center md:pb-4"
          style={{ paddingTop: top + 12 }}
        >
          <View
            aria-hidden
            className="absolute inset-0 bg-scrim/60"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View className="w-full max-w-column shrink self-center">
            <Rise>
              <View
                className="shrink rounded-t-3xl bg-card md:rounded-3xl"
                style={{ paddingBottom: bottom + 16 }}
              >
                <View className="flex-row items-center gap-2 pl-5 pr-3 pt-3">
                  <Text variant="heading" className="flex-1" maxFontSizeMultiplier={1.3}>
                    {title}
                  </Text>
                  <IconButton
                    variant="plain"
                    icon="close-outline"
                    color="ink"
                    label={t("common.close")}
                    onPress={onClose}
                  />
                </View>
                {banner ? <View className="px-4 pb-1">{banner}</View> : null}
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  className="shrink grow-0"
                >
                  <View className="gap-3 px-4 py-2">{children}</View>
                </ScrollView>
                {footer ? <View className="gap-2 px-4 pt-2">{footer}</View> : null}
              </View>
            </Rise>
          </View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

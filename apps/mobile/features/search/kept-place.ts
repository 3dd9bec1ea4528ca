import type { FlashListRef } from "@shopify/flash-list";
import { useFocusEffect, useNavigation } from "expo-router";
import { type RefObject, useCallback, useRef } from "react";
import { Platform } from "react-native";

/**
 * On the web a screen behind another has no size, so its list forgets its rows' heights and its
 * place. This returns it to the same row. Call the result with each scroll offset.
 */
export function useKeptPlace<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  address: string,
): (offset: number) => void {
  const navigation = useNavigation();
  const place = useRef<{ address: string; index: number; viewOffset: number } | null>(null);

  useFocusEffect(
    useCallback(() => {
      const kept = place.current;
      if (kept?.address !== address) {
        place.current = null;
        return;
      }
      // A frame later the list has its size again.
      let frame = requestAnimationFrame(() => {
        frame = requestAnimationFrame(() =>
          list.current?.scrollToIndex({ ...kept, animated: false }),
        );
      });
      return () => cancelAnimationFrame(frame);
    }, [list, address]),
  );

  return (offset) => {
    if (Platform.OS !== "web" || !list.current || !navigation.isFocused()) return;
    const index = Math.max(0, list.current.getFirstVisibleIndex());
    const top = list.current.getLayout(index)?.y;
    const viewOffset = offset - list.current.getFirstItemOffset() - (top ?? 0);
    place.current = top === undefined || offset <= 0 ? null : { address, index, viewOffset };
  };
}

import type { FlashListRef } from "@shopify/flash-list";
import { useFocusEffect, useNavigation } from "expo-router";
import { type RefObject, useCallback, useRef } from "react";
import { Platform } from "react-native";

const STEADY_FRAMES = 5;
const MOST_FRAMES = 120;

interface Place {
  address: string;
  index: number;
  /** How far that row's top was above the top of the window. */
  viewOffset: number;
}

/** Follows the row while the list measures itself again. Returns the function that gives up. */
function returnTo<Item>(list: RefObject<FlashListRef<Item> | null>, place: Place): () => void {
  let frames = 0;
  let steady = 0;
  const follow = (): void => {
    const view = list.current;
    const row = view?.getLayout(place.index);
    if (!view || !row) return;
    const offset = view.getFirstItemOffset() + row.y + place.viewOffset;
    const isThere = row.height > 0 && Math.abs(view.getScrollableNode().scrollTop - offset) < 2;
    steady = isThere ? steady + 1 : 0;
    if (!isThere) view.scrollToOffset({ offset, animated: false, skipFirstItemOffset: true });
    if (steady < STEADY_FRAMES && ++frames < MOST_FRAMES) frame = requestAnimationFrame(follow);
  };
  let frame = requestAnimationFrame(follow);
  return () => cancelAnimationFrame(frame);
}

/**
 * On the web a screen behind another has no size, so its list forgets its rows' heights and its
 * place. This returns it to the same row. Call the result with each scroll offset.
 */
export function useKeptPlace<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  address: string,
): (offset: number) => void {
  const navigation = useNavigation();
  const place = useRef<Place | null>(null);

  useFocusEffect(
    useCallback(() => {
      const kept = place.current;
      if (kept?.address !== address) {
        place.current = null;
        return;
      }
      return returnTo(list, kept);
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

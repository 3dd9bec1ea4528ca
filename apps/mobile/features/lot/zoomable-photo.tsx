import { Image } from "expo-image";
import { type ReactNode, useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";

export const MAX_ZOOM = 4;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  url: string;
  label: string;
  zoom: number;
  onZoom(zoom: number): void;
  onSwipe(step: 1 | -1): void;
}

interface Grip {
  x: number;
  y: number;
  /** The distance between two fingers; 0 for one. */
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second] = nativeEvent.touches;
  return {
    x: first.pageX,
    y: first.pageY,
    spread: second ? Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) : 0,
  };
}

const within = (limit: number, value: number): number => Math.max(-limit, Math.min(limit, value));

/** Pinch to zoom, drag to look around, and swipe to the next photo when not zoomed. */
export function ZoomablePhoto({
  url,
  label,
  zoom,
  onZoom,
  onSwipe,
}: ZoomablePhotoProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [dragged, setDragged] = useState({ x: 0, y: 0 });
  const x = within((frame.width * (zoom - 1)) / 2, dragged.x);
  const y = within((frame.height * (zoom - 1)) / 2, dragged.y);
  const start = useRef({ grip: { x: 0, y: 0, spread: 0 }, x, y, zoom, travel: 0 });

  const takeHold = (event: GestureResponderEvent): void => {
    start.current = { grip: gripOf(event), x, y, zoom, travel: 0 };
  };
  const move = (event: GestureResponderEvent): void => {
    const [now, from] = [gripOf(event), start.current];
    if (Boolean(now.spread) !== Boolean(from.grip.spread)) takeHold(event);
    else if (now.spread)
      onZoom(Math.max(1, Math.min(MAX_ZOOM, (from.zoom * now.spread) / from.grip.spread)));
    else {
      from.travel = now.x - from.grip.x;
      setDragged({ x: from.x + from.travel, y: from.y + now.y - from.grip.y });
    }
  };
  const release = (): void => {
    const { travel } = start.current;
    if (zoom === 1 && Math.abs(travel) > SWIPE_DISTANCE) onSwipe(travel < 0 ? 1 : -1);
  };

  return (
    <View
      className="flex-1 overflow-hidden bg-scrim web:touch-none web:select-none"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={takeHold}
      onResponderMove={move}
      onResponderRelease={release}
    >
      <View
        pointerEvents="none"
        className="flex-1"
        style={{ transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] }}
      >
        <Image
          source={url}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          style={{ flex: 1 }}
        />
      </View>
    </View>
  );
}

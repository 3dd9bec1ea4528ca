import { type ReactNode, useEffect, useRef } from "react";
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

// Reanimated skips both animations when the system asks for reduced motion.

export function Rise({ children }: { children: ReactNode }): ReactNode {
  return (
    <Animated.View entering={SlideInDown.duration(220)} style={{ flexShrink: 1 }}>
      {children}
    </Animated.View>
  );
}

/** Swells briefly each time `on` changes. */
export function Pulse({ on, children }: { on: string | number; children: ReactNode }): ReactNode {
  const scale = useSharedValue(1);
  const shown = useRef(on);
  useEffect(() => {
    if (shown.current !== on)
      scale.set(withSequence(withTiming(1.1, { duration: 180 }), withTiming(1, { duration: 270 })));
    shown.current = on;
  }, [on, scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[{ flexShrink: 1 }, style]}>{children}</Animated.View>;
}

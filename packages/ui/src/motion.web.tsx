import { type ReactNode, useRef } from "react";
import { View } from "react-native";

// CSS does these on the web, which keeps Reanimated out of the bundle.

export function Rise({ children }: { children: ReactNode }): ReactNode {
  return <View className="rise shrink">{children}</View>;
}

export function Pulse({ on, children }: { on: string | number; children: ReactNode }): ReactNode {
  const first = useRef(on).current;
  return (
    <View key={on} className={on === first ? "shrink" : "pulse shrink"}>
      {children}
    </View>
  );
}

import { selectionAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";

/** A light haptic tap. */
export function tick(): void {
  selectionAsync().catch(() => {});
}

export function announceToReader(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

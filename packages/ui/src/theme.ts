import type { Theme } from "@car-auction/contract/account";
import { colorScheme } from "nativewind";
import { createContext, useContext, useLayoutEffect } from "react";
import { Platform, useColorScheme } from "react-native";
import { PALETTES, type Palette } from "../tokens";

export const IsDark = createContext(false);

export const useIsDark = (): boolean => useContext(IsDark);

/** Token values, for props that take a colour rather than a class. */
export function useColors(): Palette {
  return PALETTES[useIsDark() ? "dark" : "light"];
}

/** Applies the user's choice and returns whether the result is dark. */
export function useAppliedTheme(theme: Theme): boolean {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const resolved = theme === "system" ? system : theme;
  // On the web NativeWind's "system" never turns the dark class on.
  const applied = Platform.OS === "web" ? resolved : theme;
  useLayoutEffect(() => colorScheme.set(applied), [applied]);
  return resolved === "dark";
}

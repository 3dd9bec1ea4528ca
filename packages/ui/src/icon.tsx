import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactNode } from "react";
import { View } from "react-native";
import glyphs from "../fonts/icons.json";
import type { ColorToken } from "../tokens";
import { ICON_FONT } from "./fonts";
import { useColors } from "./theme";

export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, "Icons", ICON_FONT);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "deep" }: IconProps): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Glyph name={name} size={size} color={useColors()[color]} />
    </View>
  );
}

import type { DamageArea } from "@car-auction/rules/claims";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { cn } from "../class-names";
import { Icon } from "../icon";

interface Panel {
  area: DamageArea;
  /** Left, top, width and height. */
  box: [number, number, number, number];
  /** Corner radii, clockwise from top left. */
  corners: [number, number, number, number];
  fill?: string;
}

const wheel = (left: number, top: number): Panel => ({
  area: "wheels",
  box: [left, top, 30, 56],
  corners: [10, 10, 10, 10],
  fill: "bg-muted",
});

// Seen from above, nose up, so the car's left is the screen's left.
const PANELS: Panel[] = [
  wheel(0, 66),
  wheel(200, 66),
  wheel(0, 250),
  wheel(200, 250),
  { area: "front", box: [20, 0, 190, 44], corners: [72, 72, 4, 4] },
  { area: "left_front", box: [18, 46, 44, 134], corners: [8, 4, 4, 4] },
  { area: "right_front", box: [168, 46, 44, 134], corners: [4, 8, 4, 4] },
  { area: "left_rear", box: [18, 182, 44, 134], corners: [4, 4, 4, 8] },
  { area: "right_rear", box: [168, 182, 44, 134], corners: [4, 4, 8, 4] },
  { area: "hood", box: [64, 46, 102, 70], corners: [4, 4, 4, 4] },
  { area: "windshield", box: [64, 118, 102, 44], corners: [30, 30, 4, 4], fill: "bg-primary/50" },
  { area: "roof", box: [64, 164, 102, 94], corners: [4, 4, 18, 18] },
  { area: "trunk", box: [64, 260, 102, 56], corners: [4, 4, 4, 4] },
  { area: "rear", box: [20, 318, 190, 44], corners: [4, 4, 40, 40] },
];

const FITTINGS = [
  "left-[44px] top-[18px] h-[12px] w-[34px] -rotate-12 bg-on-primary",
  "right-[44px] top-[18px] h-[12px] w-[34px] rotate-12 bg-on-primary",
  "left-[2px] top-[134px] h-[10px] w-[18px] bg-deep",
  "right-[2px] top-[134px] h-[10px] w-[18px] bg-deep",
  "bottom-[14px] left-[38px] h-[8px] w-[36px] bg-deep",
  "bottom-[14px] right-[38px] h-[8px] w-[36px] bg-deep",
];

interface CarOutlineProps {
  marked: DamageArea[];
  onToggle?(area: DamageArea): void;
}

/** For eyes and thumbs only: always put the same areas beside it in words. */
export function CarOutline({ marked, onToggle }: CarOutlineProps): ReactNode {
  return (
    <View aria-hidden className="h-[362px] w-[230px] self-center">
      {PANELS.map(({ area, box: [left, top, width, height], corners, fill = "bg-field" }) => (
        <Pressable
          key={`${left} ${top}`}
          testID={`outline-${area}`}
          tabIndex={-1}
          disabled={!onToggle}
          hitSlop={area === "wheels" ? 24 : 0}
          onPress={() => onToggle?.(area)}
          className={cn(
            "absolute items-center justify-center active:opacity-70",
            marked.includes(area) ? "bg-danger" : fill,
          )}
          style={{
            ...{ left, top, width, height },
            borderTopLeftRadius: corners[0],
            borderTopRightRadius: corners[1],
            borderBottomRightRadius: corners[2],
            borderBottomLeftRadius: corners[3],
          }}
        >
          {marked.includes(area) && area !== "wheels" && <Icon name="close-outline" color="card" />}
        </Pressable>
      ))}
      {FITTINGS.map((shape) => (
        <View key={shape} pointerEvents="none" className={cn("absolute rounded-full", shape)} />
      ))}
    </View>
  );
}

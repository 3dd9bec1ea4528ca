import type { Lot } from "@car-auction/contract/lot";
import { cn } from "@car-auction/ui";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { serverUrl } from "@/lib/origin";

interface LotPhotoProps {
  lot: Pick<Lot, "photos">;
  size: "thumb" | "card";
  /** Gives it a size or an aspect ratio. */
  className: string;
}

/** A lot's first photo. Decoration: the text beside it names the car. */
export function LotPhoto({ lot, size, className }: LotPhotoProps): ReactNode {
  const [path] = lot.photos;
  return (
    <View aria-hidden className={cn("overflow-hidden bg-tint", className)}>
      {path && (
        <Image
          source={serverUrl(`${path}?size=${size}`)}
          recyclingKey={path}
          accessibilityLabel=""
          contentFit="cover"
          style={{ flex: 1 }}
        />
      )}
    </View>
  );
}

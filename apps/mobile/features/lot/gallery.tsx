import { useT } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { cn, Tappable, Text } from "@car-auction/ui";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { serverUrl } from "@/lib/origin";
import { usePhotos } from "./queries";

const MAX_DOTS = 12;
const SHADE = ["transparent", "rgba(0, 0, 0, 0.55)"] as const;

/** Pages sideways in a fixed frame. A tap opens the photo full screen. */
export function Gallery({ lot, children }: { lot: Lot; children: ReactNode }): ReactNode {
  const t = useT();
  const photos = usePhotos(lot);
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useState(0);
  return (
    <View
      className="aspect-[16/10] overflow-hidden rounded-3xl bg-tint"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) =>
          setCurrent(Math.round(nativeEvent.contentOffset.x / (width || 1)))
        }
      >
        {photos.map((path, position) => (
          <Tappable
            key={path}
            label={t("lots.photoOf", { number: position + 1, total: photos.length })}
            href={`/lots/${lot.id}/photos?at=${position}`}
            style={{ width, height: width / 1.6 }}
          >
            {Math.abs(position - current) <= 1 && (
              <Image
                source={serverUrl(`${path}?size=card`)}
                accessibilityLabel=""
                contentFit="cover"
                style={{ flex: 1 }}
              />
            )}
          </Tappable>
        ))}
      </ScrollView>
      <View pointerEvents="none" className="absolute inset-x-3 top-3 flex-row flex-wrap gap-1">
        {children}
      </View>
      {photos.length > 1 && (
        <View aria-hidden pointerEvents="none" className="absolute inset-x-0 bottom-0">
          <LinearGradient colors={SHADE}>
            <View className="min-h-[44px] flex-row items-end justify-center gap-[6px] pb-3">
              {photos.length > MAX_DOTS ? (
                <Text
                  variant="label"
                  className="text-on-primary"
                >{`${current + 1} / ${photos.length}`}</Text>
              ) : (
                photos.map((path, position) => (
                  <View
                    key={path}
                    className={cn(
                      "h-[7px] rounded-full bg-on-primary",
                      position === current ? "w-[20px]" : "w-[7px] opacity-60",
                    )}
                  />
                ))
              )}
            </View>
          </LinearGradient>
        </View>
      )}
    </View>
  );
}

import { thumbnailOf } from "@car-auction/rules/media";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../class-names";
import { type MediaLinks, useFreshUrl } from "./media-links";

interface PrivatePhotoProps {
  links: MediaLinks;
  url: string;
  size: "thumb" | "full";
  fit?: "cover" | "contain";
  /** Gives it a size or an aspect ratio. */
  className: string;
}

/** Decoration: the control or text around it says what it shows. */
export function PrivatePhoto({
  links,
  url,
  size,
  fit = "cover",
  className,
}: PrivatePhotoProps): ReactNode {
  const fresh = useFreshUrl(links, url);
  // Without the signature, so that a phone finds its copy offline and after the URL changes.
  const cacheKey = `${url.split("?")[0]} ${size}`;
  return (
    <View aria-hidden className={cn("overflow-hidden bg-tint", className)}>
      <Image
        source={{ uri: links.origin + (size === "thumb" ? thumbnailOf(fresh) : fresh), cacheKey }}
        recyclingKey={cacheKey}
        accessibilityLabel=""
        contentFit={fit}
        style={{ flex: 1 }}
      />
    </View>
  );
}

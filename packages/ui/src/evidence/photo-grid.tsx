import { useT } from "@car-auction/client";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Tappable } from "../tappable";
import type { MediaLinks } from "./media-links";
import { PhotoViewer } from "./photo-viewer";
import { PrivatePhoto } from "./private-photo";

interface PhotoGridProps {
  links: MediaLinks;
  label: string;
  photos: string[];
  /** A control for the corner of a photo. */
  corner?(url: string, name: string): ReactNode;
}

/** Thumbnails that open large. */
export function PhotoGrid({ links, label, photos, corner }: PhotoGridProps): ReactNode {
  const t = useT();
  const [opened, setOpened] = useState<number | null>(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((url, index) => {
        const name = t("media.photoOf", { label, position: index + 1, total: photos.length });
        return (
          <View key={url.split("?")[0]}>
            <Tappable label={name} onPress={() => setOpened(index)}>
              <PrivatePhoto
                links={links}
                url={url}
                size="thumb"
                className="h-[76px] w-[102px] rounded-xl"
              />
            </Tappable>
            {corner && <View className="absolute -right-1 -top-1">{corner(url, name)}</View>}
          </View>
        );
      })}
      {opened !== null && (
        <PhotoViewer
          {...{ links, label, photos }}
          index={opened}
          onIndex={setOpened}
          onClose={() => setOpened(null)}
        />
      )}
    </View>
  );
}

import { useT } from "@car-auction/client";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, IconButton } from "../button";
import { Sheet } from "../sheet";
import { Text } from "../text";
import { type MediaLinks, useOpenMedia } from "./media-links";
import { PrivatePhoto } from "./private-photo";

interface PhotoStepperProps {
  /** Names the set of photos. */
  label: string;
  index: number;
  count: number;
  onIndex(index: number): void;
}

export function PhotoStepper({ label, index, count, onIndex }: PhotoStepperProps): ReactNode {
  const t = useT();
  if (count < 2) return null;
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        variant="plain"
        icon="chevron-back-outline"
        label={t("media.previous", { label })}
        onPress={() => onIndex((index + count - 1) % count)}
      />
      <Text variant="muted" aria-live="polite" className="shrink">{`${index + 1} / ${count}`}</Text>
      <IconButton
        variant="plain"
        icon="chevron-forward-outline"
        label={t("media.next", { label })}
        onPress={() => onIndex((index + 1) % count)}
      />
    </View>
  );
}

interface PhotoViewerProps extends Omit<PhotoStepperProps, "count"> {
  links: MediaLinks;
  photos: string[];
  onClose(): void;
}

export function PhotoViewer({ links, photos, onClose, ...stepper }: PhotoViewerProps): ReactNode {
  const t = useT();
  const openMedia = useOpenMedia(links);
  const url = photos[stepper.index];
  if (!url) return null;
  return (
    <Sheet open title={stepper.label} onClose={onClose}>
      <PrivatePhoto
        links={links}
        url={url}
        size="full"
        fit="contain"
        className="aspect-[4/3] rounded-2xl"
      />
      <PhotoStepper {...stepper} count={photos.length} />
      <Button
        variant="secondary"
        icon="expand-outline"
        label={t("media.fullSize")}
        onPress={() => openMedia(url)}
      />
    </Sheet>
  );
}

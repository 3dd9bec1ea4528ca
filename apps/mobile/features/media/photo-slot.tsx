import { useOnline, useT } from "@car-auction/client";
import { Icon, Tappable, Text } from "@car-auction/ui";
import { Image } from "expo-image";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { startUpload, useUploads } from "./uploads";

export const SLOT_SIZE = "min-h-[102px] w-[102px]";

interface PhotoSlotProps {
  photoId: string;
  position: number;
  onRemove?(): void;
}

/** One photo on its way up. It starts by itself, and again when the connection comes back. */
export function PhotoSlot({ photoId, position, onRemove }: PhotoSlotProps): ReactNode {
  const t = useT();
  const online = useOnline();
  const { uri, url, error, progress = 0 } = useUploads((uploads) => uploads[photoId]) ?? {};
  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of connection is a reason to retry
  useEffect(() => startUpload(photoId), [photoId, online]);
  const percent = Math.round(progress * 100);

  return (
    <View className={`${SLOT_SIZE} justify-end overflow-hidden rounded-2xl bg-tint`}>
      <View aria-hidden className="absolute inset-0">
        {uri ? <Image source={uri} accessibilityLabel="" style={{ flex: 1 }} /> : null}
      </View>
      {url ? (
        <View
          accessible
          role="img"
          aria-label={t("media.uploaded", { position })}
          className="m-1.5 self-start rounded-full bg-success-tint p-0.5"
        >
          <Icon name="checkmark-outline" size={16} color="success" />
        </View>
      ) : error ? (
        <Tappable
          label={t("media.retry", { position })}
          onPress={() => startUpload(photoId)}
          className="mt-[44px] items-center justify-center bg-danger-tint px-1 py-1"
        >
          <Icon name={online ? "refresh-outline" : "cloud-offline-outline"} color="danger" />
          <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center text-danger">
            {t(online ? "media.retryShort" : "common.offline")}
          </Text>
        </Tappable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t("media.uploading", { position })}
          aria-valuenow={percent}
          className="m-2 h-[10px] overflow-hidden rounded-full border-2 border-card bg-card"
        >
          <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
        </View>
      )}
      {onRemove && (
        <Tappable
          label={t("media.remove", { position })}
          onPress={onRemove}
          className="absolute right-0 top-0 items-end p-1.5"
        >
          <View className="rounded-full bg-card p-0.5">
            <Icon name="close-outline" size={18} color="ink" />
          </View>
        </Tappable>
      )}
    </View>
  );
}

import { useErrorText, useOnline, useT } from "@car-auction/client";
import { Button, Icon, type IconName, Notice, Tappable, Text, useColors } from "@car-auction/ui";
import { openSettings } from "expo-linking";
import { type ReactNode, useEffect } from "react";
import { ActivityIndicator, Platform, ScrollView, View } from "react-native";
import { type PhotoList, type PhotoSource, usePhotoPicker } from "./photo-picker";
import { PhotoSlot, SLOT_SIZE } from "./photo-slot";
import { useUploads } from "./uploads";

const ICONS: Record<PhotoSource, IconName> = {
  camera: "camera-outline",
  library: "images-outline",
};
// A browser's own file chooser offers the camera where there is one.
const SOURCES: PhotoSource[] = Platform.OS === "web" ? ["library"] : ["camera", "library"];
const EMPTY_SLOT = `${SLOT_SIZE} items-center justify-center gap-1 rounded-2xl border-2 border-dashed border-deep/50 bg-tint p-1`;

function UploadProblem({ photoIds }: { photoIds: string[] }): ReactNode {
  const t = useT();
  const errorText = useErrorText();
  const uploads = useUploads();
  const failed = photoIds.findIndex((photoId) => uploads[photoId]?.error);
  if (!useOnline() || failed < 0) return null;
  return (
    <Notice
      tone="danger"
      title={t("media.failed", { position: failed + 1 })}
      text={errorText(uploads[photoIds[failed] ?? ""]?.error)}
    />
  );
}

interface PhotoSlotsProps extends PhotoList {
  /** One line that scrolls sideways, in place of a grid. */
  inOneLine?: boolean;
  /** While true, picked photos are not in `photoIds` yet: hold the form's button back. */
  onPreparing?(preparing: boolean): void;
}

/** Takes or picks photos, and shows each one's upload with retry and remove. */
export function PhotoSlots({ inOneLine, onPreparing, ...list }: PhotoSlotsProps): ReactNode {
  const t = useT();
  const colors = useColors();
  const { pick, remove, preparing, accessRefused, problems } = usePhotoPicker(list);
  const { photoIds, max } = list;
  useEffect(() => onPreparing?.(preparing > 0), [preparing, onPreparing]);

  const slots = (
    <View className={inOneLine ? "flex-row gap-2" : "flex-row flex-wrap gap-2"}>
      {photoIds.map((photoId, index) => (
        <PhotoSlot
          key={photoId}
          photoId={photoId}
          position={index + 1}
          onRemove={() => remove(photoId)}
        />
      ))}
      {preparing > 0 ? (
        <View className={EMPTY_SLOT}>
          <ActivityIndicator aria-label={t("media.preparing")} color={colors.deep} />
        </View>
      ) : (
        photoIds.length < max &&
        SOURCES.map((source) => (
          <Tappable
            key={source}
            label={t(`media.${source}`)}
            onPress={() => pick(source)}
            className={EMPTY_SLOT}
          >
            <Icon name={ICONS[source]} size={26} />
            <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center text-deep">
              {t(`media.${source}`)}
            </Text>
          </Tappable>
        ))
      )}
    </View>
  );

  return (
    <View className="gap-2">
      {inOneLine ? <ScrollView horizontal>{slots}</ScrollView> : slots}
      {accessRefused && (
        <Notice tone="warning" text={t("media.needsAccess")}>
          <Button
            small
            variant="raised"
            label={t("media.openSettings")}
            onPress={() => openSettings()}
          />
        </Notice>
      )}
      {problems.map((problem) => (
        <Notice key={problem} tone="danger" text={problem} />
      ))}
      <UploadProblem photoIds={photoIds} />
    </View>
  );
}

import { useT } from "@car-auction/client";
import * as ImagePicker from "expo-image-picker";
import { useRef, useState } from "react";
import { newId } from "./new-id";
import { keepPhoto } from "./photo-files";
import { discardPhotos } from "./uploads";

export type PhotoSource = "camera" | "library";

export interface PhotoList {
  /** Photos kept on the device. `uploadedUrls` turns them into what the API takes. */
  photoIds: string[];
  onChange(photoIds: string[]): void;
  max: number;
}

export interface PhotoPicker {
  pick(source: PhotoSource): Promise<void>;
  remove(photoId: string): void;
  /** How many picked photos are still being shrunk. */
  preparing: number;
  accessRefused: boolean;
  /** Why some of the last pick was not added. */
  problems: string[];
}

/** Null when access is refused. */
async function launch(
  source: PhotoSource,
  room: number,
): Promise<ImagePicker.ImagePickerAsset[] | null> {
  const { granted } = await (source === "camera"
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) return null;
  const { assets } = await (source === "camera"
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: room > 1,
        selectionLimit: room,
      }));
  return assets ?? [];
}

export function usePhotoPicker(list: PhotoList): PhotoPicker {
  const t = useT();
  const [preparing, setPreparing] = useState(0);
  const [accessRefused, setAccessRefused] = useState(false);
  const [problems, setProblems] = useState<string[]>([]);
  // Shrinking takes a while, and a photo may be removed meanwhile.
  const latest = useRef(list);
  latest.current = list;

  const change = (photoIds: string[]): void => {
    latest.current = { ...latest.current, photoIds };
    latest.current.onChange(photoIds);
  };
  const report = (problem: string): void =>
    setProblems((known) => [...new Set([...known, problem])]);
  const room = (): number => list.max - latest.current.photoIds.length;

  async function add({ uri, fileName }: ImagePicker.ImagePickerAsset): Promise<void> {
    if (room() <= 0) return report(t("errors.TOO_MANY_PHOTOS", { limit: list.max }));
    const photoId = newId();
    try {
      await keepPhoto(photoId, uri);
      change([...latest.current.photoIds, photoId]);
    } catch {
      report(t("media.unreadable", { name: fileName ?? t("media.photo") }));
    }
  }

  async function pick(source: PhotoSource): Promise<void> {
    setProblems([]);
    try {
      const assets = await launch(source, room());
      setAccessRefused(assets === null);
      for (const [done, asset] of (assets ?? []).entries()) {
        setPreparing((assets?.length ?? 0) - done);
        await add(asset);
      }
    } catch {
      report(t("media.pickFailed"));
    }
    setPreparing(0);
  }

  function remove(photoId: string): void {
    setProblems([]);
    change(latest.current.photoIds.filter((other) => other !== photoId));
    discardPhotos([photoId]);
  }

  return { pick, remove, preparing, accessRefused, problems };
}

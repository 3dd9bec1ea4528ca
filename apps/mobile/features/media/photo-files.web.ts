import { PHOTO_SIDE } from "@car-auction/rules/media";
import { clear, createStore, del, get, set } from "idb-keyval";

// Ten photos would not fit in local storage.
const store = createStore("unsent-photos", "photos");
const shownUris = new Map<string, string>();

// The browser's own canvas: expo-image-manipulator resizes in script, which freezes the page.
export async function keepPhoto(photoId: string, pickedUri: string): Promise<void> {
  const picture = new Image();
  picture.src = pickedUri;
  await picture.decode().finally(() => URL.revokeObjectURL(pickedUri));

  const scale = Math.min(1, PHOTO_SIDE / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(picture.width * scale),
    Math.ceil(picture.height * scale),
  );
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("The browser gave no canvas");
  pen.fillStyle = "white";
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
  await set(photoId, await jpeg.arrayBuffer(), store);
}

export async function keptPhoto(photoId: string): Promise<{ uri: string; part: Blob } | null> {
  const bytes = await get<ArrayBuffer>(photoId, store);
  if (!bytes) return null;
  const part = new File([bytes], "photo.jpg", { type: "image/jpeg" });
  const uri = shownUris.get(photoId) ?? URL.createObjectURL(part);
  shownUris.set(photoId, uri);
  return { uri, part };
}

export function removeKeptPhoto(photoId: string): Promise<void> {
  URL.revokeObjectURL(shownUris.get(photoId) ?? "");
  shownUris.delete(photoId);
  return del(photoId, store);
}

export function removeAllKeptPhotos(): Promise<void> {
  return clear(store);
}

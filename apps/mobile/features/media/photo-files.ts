import { PHOTO_SIDE } from "@car-auction/rules/media";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// Under documents, because the system may empty the cache while a draft still needs its photos.
const folder = (): Directory => new Directory(Paths.document, "unsent-photos");
const fileOf = (photoId: string): File => new File(folder(), `${photoId}.jpg`);

/** Shrinks a picked picture and keeps it on the device as a JPEG. Throws if it cannot be read. */
export async function keepPhoto(photoId: string, pickedUri: string): Promise<void> {
  const editor = ImageManipulator.manipulate(pickedUri);
  const { width, height } = await editor.renderAsync();
  if (Math.max(width, height) > PHOTO_SIDE) {
    editor.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  }
  const picture = await editor.renderAsync();
  const { uri } = await picture.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  folder().create({ idempotent: true });
  new File(uri).move(fileOf(photoId));
}

/** Null if the photo is no longer on the device. */
export async function keptPhoto(photoId: string): Promise<{ uri: string; part: Blob } | null> {
  const { exists, uri } = fileOf(photoId);
  // React Native's FormData takes a description of a file where a browser's takes a Blob.
  const part = { uri, name: "photo.jpg", type: "image/jpeg" } as object as Blob;
  return exists ? { uri, part } : null;
}

export async function removeKeptPhoto(photoId: string): Promise<void> {
  if (fileOf(photoId).exists) fileOf(photoId).delete();
}

export async function removeAllKeptPhotos(): Promise<void> {
  if (folder().exists) folder().delete();
}

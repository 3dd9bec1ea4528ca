import { ORPCError } from "@orpc/client";
import { useEffect, useRef, useState } from "react";
import { create } from "zustand";
import { useSession } from "@/lib/session";
import { keptPhoto, removeAllKeptPhotos, removeKeptPhoto } from "./photo-files";
import { sendFile } from "./send-file";

export interface Upload {
  /** The photo on the device, for showing it. */
  uri?: string;
  /** From 0 to 1. */
  progress?: number;
  url?: string;
  error?: unknown;
}

/**
 * Forms keep only their photos' ids. After a restart the photos go up again, which the server
 * answers with the file that it already has, so a draft never holds a URL that has been cleared.
 */
export const useUploads = create<Record<string, Upload>>(() => ({}));
const attempts = new Map<string, Promise<string>>();

function note(photoId: string, changes: Upload): void {
  useUploads.setState((uploads) => ({ [photoId]: { ...uploads[photoId], ...changes } }));
}

async function attempt(photoId: string): Promise<string> {
  note(photoId, { progress: 0, error: undefined });
  try {
    const photo = await keptPhoto(photoId);
    if (!photo) throw new ORPCError("PHOTO_GONE", { status: 410 });
    note(photoId, { uri: photo.uri });
    const url = await sendFile(photo.part, (progress) => note(photoId, { progress }));
    note(photoId, { url });
    return url;
  } catch (error) {
    attempts.delete(photoId);
    note(photoId, { error });
    throw error;
  }
}

function urlOf(photoId: string): Promise<string> {
  const url = attempts.get(photoId) ?? attempt(photoId);
  attempts.set(photoId, url);
  return url;
}

/** Starts or retries an upload. Its slot shows how it goes. */
export function startUpload(photoId: string): void {
  urlOf(photoId).catch(() => {});
}

/** The URLs to attach. Waits for uploads under way and retries failed ones; rejects if one fails. */
export function uploadedUrls(photoIds: string[]): Promise<string[]> {
  return Promise.all(photoIds.map(urlOf));
}

/** Call it once the photos have been attached, or their form has been thrown away. */
export function discardPhotos(photoIds: string[]): void {
  for (const photoId of photoIds) removeKeptPhoto(photoId).catch(() => {});
}

/** The photos of a form that keeps no draft: they leave the device when the form closes. */
export function usePhotosWithoutDraft(): [string[], (photoIds: string[]) => void] {
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const latest = useRef(photoIds);
  latest.current = photoIds;
  useEffect(() => () => discardPhotos(latest.current), []);
  return [photoIds, setPhotoIds];
}

useSession.subscribe(({ user }, before) => {
  if (user || !before.user) return;
  attempts.clear();
  useUploads.setState({}, true);
  removeAllKeptPhotos().catch(() => {});
});

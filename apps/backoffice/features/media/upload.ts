import { useErrorText } from "@car-auction/client";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { api } from "@/lib/api";

export const PHOTO_TYPES = "image/jpeg,image/png,image/webp";

interface Uploader {
  upload(files: File[]): void;
  busy: boolean;
  /** One line for each file that failed, with its name and the cause. */
  problems: string[];
}

/** Sends files one by one, and hands on the URLs of those that were accepted. */
export function useUploader(onUploaded: (urls: string[], files: File[]) => unknown): Uploader {
  const errorText = useErrorText();
  const [problems, setProblems] = useState<string[]>([]);
  const { mutate, isPending } = useMutation({
    async mutationFn(files: File[]) {
      const urls: string[] = [];
      setProblems([]);
      for (const file of files) {
        try {
          urls.push((await api.media.upload.call({ file })).url);
        } catch (error) {
          setProblems((known) => [...known, `${file.name}: ${errorText(error)}`]);
        }
      }
      if (urls.length > 0) onUploaded(urls, files);
    },
  });
  return { upload: mutate, busy: isPending, problems };
}

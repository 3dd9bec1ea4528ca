import type { MediaLinks } from "@car-auction/ui/evidence";
import { api } from "@/lib/api";
import { openFile } from "@/lib/open-file";
import { ORIGIN } from "@/lib/origin";

export const mediaLinks: MediaLinks = {
  origin: ORIGIN,
  fresh: (id) => api.media.link.call({ id }),
  open: openFile,
};

import type { MediaLinks } from "@car-auction/ui/evidence";
import { api } from "@/lib/api";

export const mediaLinks: MediaLinks = {
  origin: "",
  fresh: (id) => api.media.link.call({ id }),
  open: (path) => window.open(path, "_blank", "noopener"),
};

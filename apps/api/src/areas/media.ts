import { serveMedia } from "../features/media/http";
import { mediaRoutes } from "../features/media/routes";
import { clearUnattachedUploads } from "../features/media/uploads";
import type { Area } from "../platform/area";

export const mediaArea = {
  routes: mediaRoutes,
  staffRoutes: {},
  http: serveMedia,
  sweeps: [clearUnattachedUploads],
} satisfies Area;

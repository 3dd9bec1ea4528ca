import { seedDemoLots } from "../demo/sample-lots";
import { openPhotoCache } from "../features/lot-photos/disk-cache";
import { serveLotPhotos } from "../features/lot-photos/http";
import { lotPageRoutes } from "../flows/lot-page/routes";
import type { Area } from "../platform/area";

export const lotsArea = {
  routes: lotPageRoutes,
  staffRoutes: {},
  http: serveLotPhotos,
  start: openPhotoCache,
  seedDemo: seedDemoLots,
} satisfies Area;

import { seedSampleJourneys } from "../demo/cars";
import { copyAuctionPhotos } from "../features/cars/auction-photos";
import { carRoutes, carStaffRoutes } from "../features/cars/routes";
import type { Area } from "../platform/area";

export const carsArea = {
  routes: carRoutes,
  staffRoutes: carStaffRoutes,
  jobs: [copyAuctionPhotos],
  seedDemo: seedSampleJourneys,
} satisfies Area;

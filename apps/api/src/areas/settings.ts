import { seedSampleSettings } from "../demo/settings";
import { settingsStaffRoutes } from "../features/settings/routes";
import type { Area } from "../platform/area";

export const settingsArea = {
  routes: {},
  staffRoutes: settingsStaffRoutes,
  seedDemo: seedSampleSettings,
} satisfies Area;

import { seedDemoRates } from "../demo/rates";
import { quoteRoutes } from "../features/calculator/routes";
import { startRates } from "../features/calculator/service";
import { rateRoutes } from "../features/calculator/staff-routes";
import type { Area } from "../platform/area";

export const calculatorArea = {
  routes: quoteRoutes,
  staffRoutes: rateRoutes,
  start: startRates,
  seedDemo: seedDemoRates,
} satisfies Area;

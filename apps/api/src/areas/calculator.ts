import { publishSampleRates } from "../demo/rates";
import { quoteRoutes } from "../features/calculator/routes";
import { startRates } from "../features/calculator/service";
import type { Area } from "../platform/area";

export const calculatorArea = {
  routes: quoteRoutes,
  staffRoutes: {},
  start: startRates,
  seedDemo: (ctx) => publishSampleRates(ctx),
} satisfies Area;

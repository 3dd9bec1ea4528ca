import { buyingPowerRoutes } from "../flows/buying-power/routes";
import type { Area } from "../platform/area";

export const buyingPowerArea = { routes: buyingPowerRoutes, staffRoutes: {} } satisfies Area;

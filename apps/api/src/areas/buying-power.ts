import type { Area } from "../platform/area";

export const buyingPowerArea = { routes: {}, staffRoutes: {} } satisfies Area;

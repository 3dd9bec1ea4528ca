import type { Area } from "../platform/area";

export const carsArea = { routes: {}, staffRoutes: {} } satisfies Area;

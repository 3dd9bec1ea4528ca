import type { Area } from "../platform/area";

export const reportsArea = { routes: {}, staffRoutes: {} } satisfies Area;

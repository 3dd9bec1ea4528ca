import type { Area } from "../platform/area";

export const watchlistArea = { routes: {}, staffRoutes: {} } satisfies Area;

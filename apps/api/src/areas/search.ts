import type { Area } from "../platform/area";

export const searchArea = { routes: {}, staffRoutes: {} } satisfies Area;

import type { Area } from "../platform/area";

export const bidsArea = { routes: {}, staffRoutes: {} } satisfies Area;

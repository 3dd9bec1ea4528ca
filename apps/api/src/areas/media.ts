import type { Area } from "../platform/area";

export const mediaArea = { routes: {}, staffRoutes: {} } satisfies Area;

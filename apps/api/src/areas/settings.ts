import type { Area } from "../platform/area";

export const settingsArea = { routes: {}, staffRoutes: {} } satisfies Area;

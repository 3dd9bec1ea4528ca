import type { Area } from "../platform/area";

export const importsArea = { routes: {}, staffRoutes: {} } satisfies Area;

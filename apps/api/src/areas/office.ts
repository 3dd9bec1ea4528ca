import type { Area } from "../platform/area";

export const officeArea = { routes: {}, staffRoutes: {} } satisfies Area;

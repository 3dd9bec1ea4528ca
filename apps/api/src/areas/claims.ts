import type { Area } from "../platform/area";

export const claimsArea = { routes: {}, staffRoutes: {} } satisfies Area;

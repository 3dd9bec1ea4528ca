import { lotRoutes } from "../features/lots/routes";
import type { Area } from "../platform/area";

export const lotsArea = { routes: lotRoutes, staffRoutes: {} } satisfies Area;

import type { Area } from "../platform/area";

export const calculatorArea = { routes: {}, staffRoutes: {} } satisfies Area;

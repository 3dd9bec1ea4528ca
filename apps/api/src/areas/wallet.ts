import type { Area } from "../platform/area";

export const walletArea = { routes: {}, staffRoutes: {} } satisfies Area;

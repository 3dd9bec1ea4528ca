import { officeRoutes, officeStaffRoutes } from "../flows/office/routes";
import type { Area } from "../platform/area";

export const officeArea = { routes: officeRoutes, staffRoutes: officeStaffRoutes } satisfies Area;

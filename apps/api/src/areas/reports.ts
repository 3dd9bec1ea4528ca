import { releaseSampleReports, seedDemoReports } from "../demo/reports";
import { serveReportFiles } from "../features/reports/files";
import { finishReleasedReports } from "../features/reports/rendering";
import { reportRoutes } from "../features/reports/routes";
import { reportStaffRoutes } from "../features/reports/staff-routes";
import type { Area } from "../platform/area";

export const reportsArea = {
  routes: reportRoutes,
  staffRoutes: reportStaffRoutes,
  http: serveReportFiles,
  sweeps: [releaseSampleReports, finishReleasedReports],
  seedDemo: seedDemoReports,
} satisfies Area;

import { seedSampleClaims } from "../demo/claims";
import { serveClaimPdf } from "../features/claims/export";
import { claimRoutes } from "../features/claims/routes";
import { claimStaffRoutes } from "../features/claims/staff-routes";
import type { Area } from "../platform/area";

export const claimsArea = {
  routes: claimRoutes,
  staffRoutes: claimStaffRoutes,
  http: serveClaimPdf,
  seedDemo: seedSampleClaims,
} satisfies Area;

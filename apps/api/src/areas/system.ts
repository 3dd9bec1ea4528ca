import { systemRoutes } from "../features/system/routes";
import { dropLapsedAllowances } from "../platform/allowances";
import type { Area } from "../platform/area";
import { tendEmbeddedDatabase } from "../platform/database/upkeep";
import { dropOldIdempotencyKeys } from "../platform/idempotency";

export const systemArea = {
  routes: systemRoutes,
  sweeps: [dropLapsedAllowances, dropOldIdempotencyKeys, tendEmbeddedDatabase],
} satisfies Area;

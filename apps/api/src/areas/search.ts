import { seedDemoSearches } from "../demo/saved-searches";
import { serveSearch } from "../features/search/http";
import { repriceDaily, startIndex } from "../features/search/live-index";
import { searchRoutes } from "../features/search/routes";
import { alertAfterImports, alertNewMatches } from "../flows/saved-searches/alerts";
import { savedSearchRoutes } from "../flows/saved-searches/routes";
import type { Area } from "../platform/area";

export const searchArea = {
  routes: { ...searchRoutes, ...savedSearchRoutes },
  staffRoutes: {},
  http: serveSearch,
  jobs: [alertNewMatches],
  sweeps: [repriceDaily],
  start(ctx) {
    alertAfterImports(ctx);
    return startIndex(ctx);
  },
  seedDemo: seedDemoSearches,
} satisfies Area;

import { serveCommands } from "../cli/command-routes";
import { keepPastAppearances } from "../features/appearances/service";
import { fetchFeeds } from "../features/imports/feeds";
import { finishBatchOnStop, resumeImports } from "../features/imports/publisher";
import { importStaffRoutes } from "../features/imports/routes";
import { tidyImports } from "../features/imports/storage";
import { serveLotUpload } from "../features/imports/upload";
import type { Area } from "../platform/area";

export const importsArea = {
  routes: {},
  staffRoutes: importStaffRoutes,
  http(app, ctx) {
    serveLotUpload(app, ctx);
    serveCommands(app, ctx);
  },
  sweeps: [resumeImports, fetchFeeds, tidyImports],
  start(ctx) {
    keepPastAppearances(ctx);
    finishBatchOnStop(ctx);
  },
} satisfies Area;

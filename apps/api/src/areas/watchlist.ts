import { seedDemoWatchlist } from "../demo/watchlist";
import { onLotChanges } from "../features/lots/service";
import { alertOnLotChanges } from "../features/watchlist/alerts";
import { closingReminders } from "../features/watchlist/reminders";
import { serveWatchlist, watchlistRoutes } from "../features/watchlist/routes";
import type { Area } from "../platform/area";

export const watchlistArea = {
  routes: watchlistRoutes,
  staffRoutes: {},
  http: serveWatchlist,
  sweeps: [closingReminders],
  start: (ctx) => onLotChanges(ctx, alertOnLotChanges),
  seedDemo: seedDemoWatchlist,
} satisfies Area;

import { seedSampleBids } from "../demo/bids";
import { simulatorSweeps } from "../demo/simulator";
import { reactToLots } from "../features/bids/service";
import { onLotChanges } from "../features/lots/service";
import { expireCounterOffers } from "../flows/bidding/counter-offers";
import { bidRoutes } from "../flows/bidding/routes";
import { sendDeskMail } from "../flows/desk/mail";
import { cancelUnplacedBids } from "../flows/desk/placement";
import { remindDesk } from "../flows/desk/reminders";
import { deskRoutes } from "../flows/desk/routes";
import type { Area } from "../platform/area";

export const bidsArea = {
  routes: bidRoutes,
  staffRoutes: deskRoutes,
  jobs: [sendDeskMail],
  sweeps: [expireCounterOffers, remindDesk, ...simulatorSweeps, cancelUnplacedBids],
  seedDemo: seedSampleBids,
  start: (ctx) => onLotChanges(ctx, reactToLots),
} satisfies Area;

import type { Translate } from "@car-auction/locales";
import type { Page } from "@playwright/test";
import type { Records } from "./records";

/** One thing that a buyer can have in front of them. */
export interface Stop {
  name: string;
  /** As the router spells it. */
  route: string;
  /** Fills in the route's `[id]`. */
  id?(records: Records): string;
  query?(records: Records): string;
  /** The file that draws the sheet which `act` opens. */
  sheet?: string;
  act?(page: Page, t: Translate): Promise<unknown>;
}

type Key = Parameters<Translate>[0];

/** Presses each control in turn, found by how its label begins. */
const press =
  (...keys: Key[]) =>
  async (page: Page, t: Translate): Promise<void> => {
    for (const key of keys) {
      const start = t(key, { lot: "", label: "", position: 1 }).trim();
      const control = page.locator(`:is(button, [role=radio])[aria-label^="${start}"]`);
      await control.filter({ visible: true }).first().click();
    }
  };

const lot = { route: "/lots/[id]", id: ({ lotId }: Records) => lotId };
const car = { route: "/cars/[id]", id: ({ carId }: Records) => carId };
const claim = { route: "/claims/[id]", id: ({ claimId }: Records) => claimId };
const invoice = { route: "/invoices/[id]", id: ({ invoiceId }: Records) => invoiceId };
const found = { route: "/", query: () => "query=camry+2021" };
const bids = (segment: string) => ({ route: "/bids", query: () => `segment=${segment}` });
const calculator = { route: "/calculator", query: ({ lotId }: Records) => `lotId=${lotId}` };

export const STOPS: Stop[] = [
  { name: "auctions", route: "/" },
  { name: "results", ...found },
  { name: "no-results", route: "/", query: () => "query=camry+1961" },
  {
    name: "filters",
    route: "/",
    sheet: "search/filters/filter-sheet",
    // A wide window has the filters beside the results.
    act: async (page, t) =>
      (page.viewportSize()?.width ?? 0) < 1024 && press("search.filters.title")(page, t),
  },
  { name: "sort", ...found, sheet: "search/results-bar", act: press("search.sort.title") },
  { name: "save-search", ...found, sheet: "search/save-search", act: press("search.saved.save") },
  { name: "searches", route: "/searches" },

  { name: "lot", ...lot },
  { name: "photos", ...lot, route: "/lots/[id]/photos" },
  { name: "bid-amount", ...lot, sheet: "bids/max-sheet", act: press("bids.setMax") },
  {
    name: "bid-confirm",
    ...lot,
    sheet: "bids/max-sheet",
    act: press("bids.setMax", "common.continue"),
  },
  ...["winning", "outbid", "won", "lost", "awaiting"].map((segment) => ({
    name: `bids-${segment}`,
    ...bids(segment),
  })),
  {
    name: "counter-offer",
    ...bids("awaiting"),
    sheet: "bids/counter-sheet",
    act: press("bids.counter.accept.button"),
  },
  { name: "max-bid", route: "/max-bid" },

  { name: "cars", route: "/cars" },
  { name: "car", ...car },
  {
    name: "car-photo",
    ...car,
    sheet: "evidence/photo-viewer",
    act: (page) => page.locator("button:has(img)").filter({ visible: true }).first().click(),
  },
  { name: "claims", route: "/claims" },
  { name: "claim", ...claim },
  { name: "claim-evidence", ...claim, act: press("claims.thread.evidence") },
  { name: "claim-pdf", ...claim, sheet: "evidence/export-claim", act: press("claims.pdf.export") },
  {
    name: "claim-reopen",
    ...claim,
    id: ({ closedClaimId }) => closedClaimId,
    sheet: "claims/reopen",
    act: press("claims.reopen.action"),
  },
  { name: "new-claim", route: "/claims/new", act: press("claims.type.damage") },
  {
    name: "discard-claim",
    route: "/claims/new",
    sheet: "claims/claim-form",
    async act(page, t) {
      await page.locator("textarea").filter({ visible: true }).fill("მონახაზი");
      await press("claims.form.discard")(page, t);
    },
  },

  { name: "wallet", route: "/wallet" },
  {
    name: "refund",
    route: "/wallet",
    sheet: "wallet/refund-sheet",
    act: press("wallet.refund.open"),
  },
  { name: "top-up", route: "/top-up" },
  { name: "invoices", route: "/invoices" },
  { name: "invoice", ...invoice },
  { name: "pay", ...invoice, sheet: "wallet/pay-invoice", act: press("wallet.pay.fromDeposit") },
  { name: "transfer", ...invoice, route: "/invoices/[id]/transfer" },

  { name: "watchlist", route: "/watchlist" },
  {
    name: "watch-note",
    route: "/watchlist",
    sheet: "watchlist/note-sheet",
    act: press("watchlist.note.edit"),
  },
  {
    name: "watch-alerts",
    route: "/watchlist",
    sheet: "watchlist/alerts-sheet",
    act: press("watchlist.alerts.title"),
  },
  { name: "compare-lots", route: "/compare", query: ({ watchedIds }) => `lots=${watchedIds}` },

  { name: "calculator", ...calculator },
  { name: "state", route: "/calculator", sheet: "select", act: press("lot.field.usState") },
  {
    name: "save-quote",
    ...calculator,
    sheet: "calculator/quote-actions",
    act: press("calculator.saved.save"),
  },
  { name: "quotes", route: "/calculator/saved" },
  {
    name: "compare-quotes",
    route: "/calculator/compare",
    query: ({ quoteIds }) => `ids=${quoteIds}`,
  },

  { name: "reports", route: "/reports" },
  { name: "order-report", route: "/reports/new", query: ({ vin }) => `vin=${vin}` },
  { name: "report", route: "/reports/[id]", id: ({ reportId }) => reportId },

  { name: "more", route: "/more" },
  { name: "notifications", route: "/notifications" },
  { name: "settings", route: "/settings" },
  {
    name: "delete-account",
    route: "/settings",
    sheet: "account/settings-screen",
    act: press("office.deleteAccount"),
  },
  { name: "about", route: "/about" },
  { name: "missing", route: "/+not-found" },
];

export function addressOf({ route, id, query }: Stop, records: Records): string {
  const path = id ? route.replace("[id]", id(records)) : route;
  return query ? `${path}?${query(records)}` : path;
}

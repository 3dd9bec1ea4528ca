import type { LotFilters, PageRequest, SearchResults, WayOut } from "@car-auction/contract/search";
import { PAGE_SIZE } from "@car-auction/rules/limits";
import { activeFilters, MAIN_FACETS, withoutFilter } from "@car-auction/rules/search";
import { refusal } from "../../platform/errors";
import { countFacets } from "./facets";
import type { LotIndex } from "./lot-index/lot-index";
import { inOrder, type Place, type Stretch } from "./lot-index/order";
import { select } from "./select";
import type { Reading } from "./text/understand";

const WAYS_OUT_SHOWN = 3;

function writeCursor(index: LotIndex, { key, slot }: Place, asOf: number): string {
  return `${asOf}_${key}_${index.ids[slot]}`;
}

function readCursor(index: LotIndex, cursor: string): Stretch["resume"] {
  const [, asOf, key, lotId = ""] = /^(\d+)_(-?\d+|Infinity)_(.+)$/.exec(cursor) ?? [];
  const slot = index.slotById.get(lotId);
  if (slot === undefined) throw refusal("BAD_CURSOR");
  return { asOf: Number(asOf), after: { key: Number(key), slot } };
}

/** The text is what the buyer cares for most, so dropping it is offered last. */
function findWaysOut(
  index: LotIndex,
  filters: LotFilters,
  reading: Reading,
  now: number,
): WayOut[] {
  const totalOf = (loosened: LotFilters, sameText?: Reading): number =>
    select(index, loosened, now, sameText).matches.size();

  const ways: WayOut[] = activeFilters(filters)
    .filter((name) => name !== "query")
    .map((drop) => ({ drop, total: totalOf(withoutFilter(filters, drop), reading) }))
    .sort((a, b) => b.total - a.total);

  const { known, unknown, years } = reading;
  const shorter = (unknown.length === 0 && years ? known.slice(0, -1) : known).join(" ");
  for (const keep of filters.query ? new Set([shorter, ""]) : []) {
    const total = totalOf({ ...filters, query: keep });
    if (total === 0) continue;
    ways.push({ drop: "query", keep, total });
    break;
  }
  return ways.filter((way) => way.total > 0).slice(0, WAYS_OUT_SHOWN);
}

export function searchLots(index: LotIndex, request: PageRequest, now: number): SearchResults {
  const selection = select(index, request, now);
  const { matches, reading } = selection;
  const total = matches.size();
  const resume = request.cursor ? readCursor(index, request.cursor) : undefined;
  const skip = resume ? 0 : (request.page - 1) * PAGE_SIZE;
  const stretch = { count: PAGE_SIZE + 1, skip, resume };
  const places = total > 0 ? inOrder(index, matches, request.sort ?? "saleAt", stretch) : [];
  const last = places.length > PAGE_SIZE ? places[PAGE_SIZE - 1] : undefined;

  return {
    items: places.slice(0, PAGE_SIZE).map(({ slot }) => index.get(slot)),
    total,
    facets: countFacets(index, selection, MAIN_FACETS),
    nextCursor: last ? writeCursor(index, last, resume?.asOf ?? index.stamp) : null,
    understood: reading.understood,
    waysOut: total === 0 ? findWaysOut(index, request, reading, now) : [],
  };
}

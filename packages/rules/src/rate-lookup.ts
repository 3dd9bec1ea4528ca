import { FEE_PARTS, type FeeBand, type Rates, type ShippingRate } from "./rates";
import { SOURCES, type Source, type UsState, VEHICLE_TYPES, type VehicleType } from "./vocabulary";

interface Lookup {
  /** For each source, each part's bands in rising order. */
  ladders: Map<Source, FeeBand[][]>;
  routes: Map<UsState, Map<VehicleType, ShippingRate>>;
}

const lookups = new WeakMap<Rates, Lookup>();

/** One source's fee parts, each as its bands in rising order. */
export function laddersOf<Band extends FeeBand>(fees: Band[], source: Source): Band[][] {
  return FEE_PARTS.map((part) =>
    fees
      .filter((band) => band.source === source && band.part === part)
      .sort((a, b) => a.bidFrom - b.bidFrom),
  ).filter((ladder) => ladder.length > 0);
}

function routesOf({ shipping, terms }: Rates): Lookup["routes"] {
  const routes: Lookup["routes"] = new Map();
  for (const rate of shipping) {
    const byType = routes.get(rate.usState) ?? new Map<VehicleType, ShippingRate>();
    routes.set(rate.usState, byType);
    if (rate.vehicleType) {
      byType.set(rate.vehicleType, rate);
      continue;
    }
    for (const type of VEHICLE_TYPES.filter((type) => !byType.has(type))) {
      const ocean = rate.ocean === null ? null : rate.ocean + terms.oceanExtra[type];
      byType.set(type, { ...rate, ocean });
    }
  }
  return routes;
}

function lookupOf(rates: Rates): Lookup {
  let lookup = lookups.get(rates);
  if (!lookup) {
    const ladders = new Map(SOURCES.map((source) => [source, laddersOf(rates.fees, source)]));
    lookup = { ladders, routes: routesOf(rates) };
    lookups.set(rates, lookup);
  }
  return lookup;
}

function bandHolding(ladder: FeeBand[], bid: number): FeeBand {
  let low = 0;
  let high = ladder.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((ladder[middle] as FeeBand).bidFrom <= bid) low = middle;
    else high = middle - 1;
  }
  return ladder[low] as FeeBand;
}

/** The band of each fee part that a bid falls in. Published bands cover every bid. */
export function feeBandsFor(rates: Rates, source: Source, bid: number): FeeBand[] {
  return (lookupOf(rates).ladders.get(source) ?? []).map((ladder) => bandHolding(ladder, bid));
}

/** The rate for a state and type, with the type's extra already in `ocean`. */
export function shippingRateFor(
  rates: Rates,
  usState: UsState,
  vehicleType: VehicleType,
): ShippingRate | null {
  return lookupOf(rates).routes.get(usState)?.get(vehicleType) ?? null;
}

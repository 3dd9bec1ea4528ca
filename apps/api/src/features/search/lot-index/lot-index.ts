import { crc32 } from "node:zlib";
import type { FoundLot } from "@car-auction/contract/search";
import { expectedArrival, isTooOldToRegister } from "@car-auction/rules/customs";
import { deliveredPriceOf, type PricedLot } from "@car-auction/rules/pricing";
import type { Rates } from "@car-auction/rules/rates";
import type { Facet } from "@car-auction/rules/search";
import { MINUTE, TBILISI_OFFSET_MINUTES } from "@car-auction/rules/time";
import { photoPaths } from "../../lots/service";
import type { LotRow } from "../../lots/tables";
import { Catalogue } from "../text/catalogue";
import { Bitset, withRoom } from "./bitset";
import { FacetGroup, type Name } from "./facet-group";
import { isoTime } from "./iso-time";
import { NumberColumn } from "./number-column";
import { PastValues } from "./past-values";
import { SetColumn, ValueColumn } from "./value-column";
import { VinColumn } from "./vin-column";

type Times = "saleAt" | "listedAt" | "cachedAt";

/** A lot as the index takes it, with times in milliseconds. */
export interface IndexedLot extends Omit<LotRow, Times | "priceAt" | "photoSource" | "lotNumber"> {
  saleAt: number | null;
  listedAt: number;
  cachedAt: number;
}

const NUMBER_FIELDS = [
  "year",
  "odometer",
  "saleAt",
  "listedAt",
  "currentBid",
  "engineCc",
  "delivered",
  "withCustoms",
] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

const byNumberField = <Value>(create: () => Value): Record<NumberField, Value> =>
  Object.fromEntries(NUMBER_FIELDS.map((field) => [field, create()])) as Record<NumberField, Value>;

/** One number for a slot's values in columns of under 64 values each. */
function jointCode(slot: number, ...columns: ValueColumn<unknown>[]): number {
  return columns.reduce((joint, column) => joint * 64 + column.codeAt(slot), 0);
}

/**
 * Every lot, in memory, one column a field. A lot keeps its slot in the columns for good, since
 * lots are never deleted. The database stays the truth: no money decision reads this.
 */
export class LotIndex {
  readonly ids: string[] = [];
  readonly slotById = new Map<string, number>();
  /** Breaks ties in a sort the same way on every server. */
  idHashes = new Int32Array(0);
  readonly vins = new VinColumn();
  readonly catalogue = new Catalogue();
  readonly numbers = byNumberField(() => new NumberColumn());
  readonly past = byNumberField(() => new PastValues());
  readonly sets = {
    source: new SetColumn<LotRow["source"]>(),
    damage: new SetColumn<LotRow["damage"]>(),
    titleType: new SetColumn<LotRow["titleType"]>(),
    usState: new SetColumn<LotRow["usState"]>(),
    vehicleType: new SetColumn<LotRow["vehicleType"]>(),
    fuel: new SetColumn<LotRow["fuel"]>(),
    drive: new SetColumn<LotRow["drive"]>(),
    status: new SetColumn<LotRow["status"]>(),
    runCondition: new SetColumn<LotRow["runCondition"]>(),
    hasKeys: new SetColumn<LotRow["hasKeys"]>(),
  };
  readonly facetGroups = [
    new FacetGroup(["make", "model"]),
    new FacetGroup(["source", "titleType", "damage"]),
    new FacetGroup(["usState"]),
    new FacetGroup(["vehicleType", "fuel", "drive"]),
  ] as const;
  readonly lowExcise = new Bitset();
  readonly registrable = new Bitset();
  private readonly shown = {
    odometerBrand: new ValueColumn<LotRow["odometerBrand"]>(),
    secondaryDamage: new ValueColumn<LotRow["secondaryDamage"]>(),
    titleFlags: new ValueColumn<LotRow["titleFlags"]>(),
    city: new ValueColumn<LotRow["city"]>(),
    saleTerms: new ValueColumn<LotRow["saleTerms"]>(),
    vehicleTypeGuessed: new ValueColumn<boolean>(),
    transmission: new ValueColumn<LotRow["transmission"]>(),
    color: new ValueColumn<LotRow["color"]>(),
    photoCount: new ValueColumn<number>(),
    isSample: new ValueColumn<boolean>(),
    cachedAt: new NumberColumn(),
  };
  /** Rises with every change, and is close to that change's time, so servers roughly agree. */
  stamp = 0;

  put(lots: IndexedLot[], rates: Rates, now: number): void {
    this.stamp = Math.max(this.stamp + 1, now);
    for (const lot of lots) {
      const known = this.slotById.get(lot.id);
      const slot = known ?? this.addSlot(lot.id);
      this.putFacts(slot, lot);
      this.putFacets(slot);
      this.putNumbers(slot, lot, known !== undefined);
      this.putPrices(slot, lot, rates, now, known !== undefined);
    }
  }

  /** Works out again, for a stretch of slots, all that depends on the rates or on today's date. */
  reprice(from: number, below: number, rates: Rates, now: number): void {
    const { sets, numbers } = this;
    this.stamp = Math.max(this.stamp + 1, now);
    for (let slot = from; slot < Math.min(below, this.ids.length); slot++) {
      const lot = {
        source: sets.source.get(slot),
        vehicleType: sets.vehicleType.get(slot),
        usState: sets.usState.get(slot),
        fuel: sets.fuel.get(slot),
        year: numbers.year.get(slot) as number,
        engineCc: numbers.engineCc.get(slot),
        currentBid: numbers.currentBid.get(slot) as number,
        saleAt: numbers.saleAt.get(slot),
      };
      this.putPrices(slot, lot, rates, now, false);
    }
  }

  get(slot: number): FoundLot {
    const { sets, shown, numbers } = this;
    const id = this.ids[slot] as string;
    const { make, model, trim } = this.catalogue.variants.get(slot);
    const saleAt = numbers.saleAt.get(slot);
    return {
      id,
      source: sets.source.get(slot),
      lotNumber: id.slice(id.indexOf("-") + 1),
      vin: this.vins.get(slot),
      year: numbers.year.get(slot) as number,
      make,
      model,
      trim,
      odometer: numbers.odometer.get(slot),
      odometerBrand: shown.odometerBrand.get(slot),
      damage: sets.damage.get(slot),
      secondaryDamage: shown.secondaryDamage.get(slot),
      titleType: sets.titleType.get(slot),
      titleFlags: shown.titleFlags.get(slot),
      usState: sets.usState.get(slot),
      city: shown.city.get(slot),
      saleAt: saleAt === null ? null : isoTime(saleAt),
      saleTerms: shown.saleTerms.get(slot),
      currentBid: numbers.currentBid.get(slot) as number,
      status: sets.status.get(slot),
      vehicleType: sets.vehicleType.get(slot),
      vehicleTypeGuessed: shown.vehicleTypeGuessed.get(slot),
      engineCc: numbers.engineCc.get(slot),
      fuel: sets.fuel.get(slot),
      drive: sets.drive.get(slot),
      transmission: shown.transmission.get(slot),
      color: shown.color.get(slot),
      runCondition: sets.runCondition.get(slot),
      hasKeys: sets.hasKeys.get(slot),
      photos: photoPaths(id, shown.photoCount.get(slot)),
      isSample: shown.isSample.get(slot),
      listedAt: isoTime(numbers.listedAt.get(slot) as number),
      cachedAt: isoTime(shown.cachedAt.get(slot) as number),
      delivered: numbers.delivered.get(slot),
      withCustoms: numbers.withCustoms.get(slot),
    };
  }

  private addSlot(id: string): number {
    const slot = this.ids.push(id) - 1;
    this.slotById.set(id, slot);
    if (slot >= this.idHashes.length) this.idHashes = withRoom(this.idHashes, slot);
    this.idHashes[slot] = crc32(id);
    return slot;
  }

  private putFacts(slot: number, lot: IndexedLot): void {
    const { sets, shown } = this;
    this.vins.set(slot, lot.vin);
    this.catalogue.set(slot, lot);
    sets.source.set(slot, lot.source);
    sets.damage.set(slot, lot.damage);
    sets.titleType.set(slot, lot.titleType);
    sets.usState.set(slot, lot.usState);
    sets.vehicleType.set(slot, lot.vehicleType);
    sets.fuel.set(slot, lot.fuel);
    sets.drive.set(slot, lot.drive);
    sets.status.set(slot, lot.status);
    sets.runCondition.set(slot, lot.runCondition);
    sets.hasKeys.set(slot, lot.hasKeys);
    shown.odometerBrand.set(slot, lot.odometerBrand);
    shown.secondaryDamage.set(slot, lot.secondaryDamage);
    shown.titleFlags.set(slot, lot.titleFlags, lot.titleFlags.join());
    shown.city.set(slot, lot.city);
    shown.saleTerms.set(slot, lot.saleTerms);
    shown.vehicleTypeGuessed.set(slot, lot.vehicleTypeGuessed);
    shown.transmission.set(slot, lot.transmission);
    shown.color.set(slot, lot.color);
    shown.photoCount.set(slot, lot.photoCount);
    shown.isSample.set(slot, lot.isSample);
    shown.cachedAt.set(slot, lot.cachedAt);
  }

  private putFacets(slot: number): void {
    const { source, titleType, damage, usState, vehicleType, fuel, drive } = this.sets;
    const [vehicle, listing, place, build] = this.facetGroups;
    vehicle.set(slot, this.catalogue.variants.get(slot).vehicleKey, this.namesOf);
    listing.set(slot, jointCode(slot, source, titleType, damage), this.namesOf);
    place.set(slot, usState.codeAt(slot), this.namesOf);
    build.set(slot, jointCode(slot, vehicleType, fuel, drive), this.namesOf);
  }

  private readonly namesOf = (facet: Facet, slot: number): Name[] => {
    if (facet === "make") return [this.catalogue.variants.get(slot).makeName];
    if (facet === "model") return this.catalogue.variants.get(slot).modelNames;
    const value = this.sets[facet].get(slot);
    return value === null ? [] : [{ key: value, label: value }];
  };

  private putNumbers(slot: number, lot: IndexedLot, keepPast: boolean): void {
    this.putNumber("year", slot, lot.year, keepPast);
    this.putNumber("odometer", slot, lot.odometer, keepPast);
    this.putNumber("saleAt", slot, lot.saleAt, keepPast);
    this.putNumber("listedAt", slot, lot.listedAt, keepPast);
    this.putNumber("currentBid", slot, lot.currentBid, keepPast);
    this.putNumber("engineCc", slot, lot.engineCc, false);
  }

  private putPrices(
    slot: number,
    lot: PricedLot & { year: number },
    rates: Rates,
    now: number,
    keepPast: boolean,
  ): void {
    const { total, withCustoms } = deliveredPriceOf(rates, lot, now);
    this.putNumber("delivered", slot, total, keepPast);
    this.putNumber("withCustoms", slot, withCustoms, keepPast);
    this.lowExcise.put(slot, paysLowerExcise(rates, lot, now));
    this.registrable.put(slot, !isTooOldToRegister(rates, lot));
  }

  private putNumber(
    field: NumberField,
    slot: number,
    value: number | null,
    keepPast: boolean,
  ): void {
    const column = this.numbers[field];
    if (keepPast && column.get(slot) !== value) {
      this.past[field].note(this.stamp, slot, column.values[slot] as number);
    }
    column.set(slot, value);
  }
}

function paysLowerExcise(rates: Rates, lot: PricedLot & { year: number }, now: number): boolean {
  const arrival = expectedArrival(rates, lot.saleAt ?? now) + TBILISI_OFFSET_MINUTES * MINUTE;
  return new Date(arrival).getUTCFullYear() - lot.year <= rates.customs.lowerExciseUpToAge;
}

import lotTexts from "@car-auction/locales/en/lot";
import { isHardToExport } from "@car-auction/rules/lot";
import {
  COLORS,
  type Color,
  DAMAGES,
  type Damage,
  type Drive,
  type Fuel,
  type OdometerBrand,
  type RunCondition,
  type SaleTerms,
  SOURCE_NAMES,
  type Source,
  type TitleFlag,
  type TitleType,
  type Transmission,
  US_STATES,
  type UsState,
} from "@car-auction/rules/vocabulary";
import { headerKey } from "../../../platform/tables-in/layout";
import { remembered } from "./cells";

/** Reads a value by its own name or by any of its `|`-separated spellings, whatever the case. */
function spelt<Value extends string>(
  spellings: Partial<Record<Value, string>>,
  values: readonly Value[] = Object.keys(spellings) as Value[],
): (text: string) => Value | null {
  const byKey = new Map<string, Value>();
  for (const value of values) {
    for (const name of [value, ...(spellings[value]?.split("|") ?? [])])
      byKey.set(headerKey(name), value);
  }
  return remembered((text) => {
    const key = headerKey(text);
    return byKey.get(key) ?? byKey.get(key.replace(/damaged?$/, "")) ?? null;
  });
}

/** Reads free text as the first value whose pattern it matches. */
export function matching<Value extends string>(
  patterns: Partial<Record<Value, RegExp>>,
): (text: string) => Value | null {
  const values = Object.keys(patterns) as Value[];
  return remembered((text) => values.find((value) => patterns[value]?.test(text)) ?? null);
}

export const readSource = spelt<Source>(SOURCE_NAMES);

export const readState = spelt<UsState>(lotTexts.state, US_STATES);

export const readDamage = spelt<Damage>(
  {
    front: "FRONT END|LEFT FRONT|RIGHT FRONT",
    rear: "REAR END|LEFT REAR|RIGHT REAR",
    front_and_rear: "FRONT & REAR|FRONT/REAR",
    side: "LEFT SIDE|RIGHT SIDE|LEFT & RIGHT SIDE",
    minor: "MINOR DENT/SCRATCHES|MINOR DENTS/SCRATCHES|DENTS|SCRATCHES",
    wear: "NORMAL WEAR|NORMAL WEAR & TEAR",
    mechanical: "ENGINE DAMAGE|TRANSMISSION DAMAGE|SUSPENSION",
    storm: "STORM DAMAGE",
    flood: "WATER|WATER/FLOOD|FRESH WATER|SALT WATER",
    vandalism: "VANDALIZED",
    burn: "FIRE|TOTAL BURN|EXTERIOR BURN",
    burn_engine: "ENGINE BURN",
    burn_interior: "INTERIOR BURN",
    roof: "TOP/ROOF",
    stripped: "STRIP",
    frame: "FRAME DAMAGE",
    biohazard: "BIOHAZARD/CHEMICAL",
    vin_altered: "MISSING/ALTERED VIN",
    vin_replaced: "REPLACED VIN",
  },
  DAMAGES,
);

export const readOdometerBrand = spelt<OdometerBrand>({
  actual: "A",
  not_actual: "N|INOPERABLE DIGITAL DASH",
  exempt: "E|NOT REQUIRED/EXEMPT",
  over_limit: "X|EXCEEDS MECHANICAL LIMITS",
});

export const readSaleTerms = spelt<SaleTerms>({
  pure: "Pure Sale",
  minimum_bid: "On Minimum Bid",
  approval: "On Approval",
});

export const readYesOrNo = spelt({ yes: "Y|TRUE|1|PRESENT", no: "N|FALSE|0|MISSING" });

export const readRunCondition = spelt<RunCondition>({
  runs_and_drives: "Run & Drive Verified|Run & Drive|Run and Drive|YES|Y|TRUE|1",
  starts: "Vehicle Starts",
});

export const readColor = spelt<Color>(
  {
    gray: "GREY|CHARCOAL",
    red: "BURGUNDY|MAROON|CRIMSON",
    beige: "TAN|CREAM",
    blue: "NAVY|DARK BLUE|LIGHT BLUE|TEAL|TURQUOISE",
    other: "TWO TONE|PINK",
  },
  COLORS,
);

export const readFuel = matching<Fuel>({
  hybrid: /hybrid|electric.*gas|gas.*electric/i,
  other: /natural|propane|hydrogen|fuel cell|cng|other/i,
  electric: /electric/i,
  diesel: /diesel/i,
  petrol: /gas|petrol|flex/i,
});

export const readDrive = matching<Drive>({
  all: /^all|awd|4wd|4x4|four|4 ?wheel/i,
  front: /front|fwd/i,
  rear: /rear|rwd/i,
});

export const readTransmission = matching<Transmission>({
  automatic: /auto|cvt/i,
  manual: /manual/i,
});

const readTitleCode = spelt<TitleType>({
  clean: "CT|RP|CR|CY|CZ|DV|DY|PX|IC|DC|DE|SH|FC|FL|CLR|ORG|CLEAR",
  salvage: "ST|SC|SV|PS|S1|S2|SM|RB|SQ|SD|FS|FR|FV|SW|HS|SS|TH|R1|SAL",
  rebuilt: "RT|RC|RR|R2",
  non_repairable: "CD|CF|VD|NR|NX|NQ|PO|PL|SP|NT|JT|JK|JC|JR|NRP|JNK",
  bill_of_sale: "BS|BV|BP|BR|BD|BL|SB|AQ|AC|DL|LS|LU|RG|MS|BOS",
});

const readCodeFlag = spelt<TitleFlag>({
  trade_only: "CZ|DV|DY|PX",
  history: "IC|DC|DE|SH|FC|FL",
});

/** Titles typed in words. Only the plain wording counts as clean. */
const readTitleWords = matching<TitleType>({
  bill_of_sale: /bill of sale/i,
  clean: /^(?:clean|clear) title$/i,
});

const readTitleBrand = matching<TitleType>({
  non_repairable: /parts only|junk|scrap|destruction|(non|un).?re(pair|build)able/i,
  rebuilt: /rebuilt|reconstructed/i,
  salvage: /salvage/i,
});

function readTypedTitle(text: string): TitleType {
  const branded = readTitleBrand(text);
  return branded === "non_repairable" ? branded : (readTitleWords(text) ?? branded ?? "other");
}

export function readTitle(
  code: string,
  brand: string,
): { titleType: TitleType; titleFlags: TitleFlag[] } {
  // IAA's own `titleType` column says this in every row.
  const coded = code === "BillOfSale" ? "other" : (readTitleCode(code) ?? readTypedTitle(code));
  const branded = readTitleBrand(brand);
  // A brand never makes papers that block export look better.
  const keepsCode = isHardToExport(coded) && branded !== "non_repairable";
  const flags: (TitleFlag | null)[] = [
    readCodeFlag(code),
    /flood|water/i.test(code + brand) ? "flood" : null,
    /fire|burn/i.test(code + brand) ? "fire" : null,
  ];
  return {
    titleType: keepsCode ? coded : (branded ?? coded),
    titleFlags: flags.filter((flag) => flag !== null),
  };
}

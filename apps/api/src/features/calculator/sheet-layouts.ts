import { RULE_NAMES } from "@car-auction/contract/rate-draft";
import type { MessageKey } from "@car-auction/locales";
import { localeOf } from "@car-auction/locales/all";
import { FEE_PARTS, type FeeBand, type ShippingRate } from "@car-auction/rules/rates";
import {
  LANGUAGES,
  SOURCE_NAMES,
  SOURCES,
  US_STATES,
  VEHICLE_TYPES,
} from "@car-auction/rules/vocabulary";
import { headerKey, type TableLayout } from "../../platform/tables-in/layout";

function inEveryLanguage(key: MessageKey): string[] {
  return LANGUAGES.map((language) => localeOf(language).t(key));
}

/** A column's headers: the one that exports use, other spellings, then the back office's own. */
function headers(
  field: keyof FeeBand | keyof ShippingRate | "rule" | "value",
  ...names: string[]
): string[] {
  return [...names, field, ...inEveryLanguage(`staff.calculator.column.${field}`)];
}

export const FEE_LAYOUT: TableLayout<keyof FeeBand> = {
  columns: {
    source: headers("source", "source", "auction"),
    part: headers("part", "part", "fee part"),
    bidFrom: headers("bidFrom", "bid_from", "from", "min bid"),
    bidTo: headers("bidTo", "bid_to", "to", "max bid"),
    auctionFee: headers("auctionFee", "fee_usd", "fee", "amount"),
    percent: headers("percent", "fee_percent", "fee_percent_of_bid"),
  },
  required: ["bidFrom", "bidTo", "auctionFee"],
};

export const SHIPPING_LAYOUT: TableLayout<keyof ShippingRate> = {
  columns: {
    usState: headers("usState", "us_state", "state", "origin"),
    vehicleType: headers("vehicleType", "vehicle_type", "type", "vehicle"),
    port: headers("port", "port", "us port"),
    inland: headers("inland", "inland_usd", "inland transport", "inland rate"),
    ocean: headers("ocean", "ocean_usd", "ocean freight", "ocean rate"),
  },
  required: ["usState", "inland", "ocean"],
};

export const RULE_LAYOUT: TableLayout<"rule" | "value"> = {
  columns: { rule: headers("rule", "rule", "setting", "name"), value: headers("value", "value") },
  required: ["rule", "value"],
};

/** Turns any of a term's names into its code. Other text passes, for the schema to refuse. */
function codeReader<Code extends string>(
  codes: readonly Code[],
  namesOf: (code: Code) => string[],
): (text: string) => string {
  const byName = new Map(
    codes.flatMap((code) =>
      [code, ...namesOf(code)].map((name) => [headerKey(name), code] as const),
    ),
  );
  return (text) => byName.get(headerKey(text) || text) ?? text;
}

export const sourceCode = codeReader(SOURCES, (source) => [
  SOURCE_NAMES[source],
  ...(source === "B" ? ["IAAI"] : []),
]);
export const partCode = codeReader(FEE_PARTS, (part) =>
  inEveryLanguage(`calculator.feePart.${part}`),
);
export const stateCode = codeReader(US_STATES, (state) => [
  ...inEveryLanguage(`lot.state.${state}`),
  ...(state === "DC" ? ["Washington DC"] : []),
]);
export const ruleCode = codeReader(RULE_NAMES, (rule) =>
  inEveryLanguage(`staff.calculator.rule.${rule}`),
);
export const vehicleTypeCode = codeReader(["", ...VEHICLE_TYPES], (type) =>
  type === ""
    ? ["all", "any", ...inEveryLanguage("staff.calculator.anyType")]
    : inEveryLanguage(`lot.vehicleType.${type}`),
);

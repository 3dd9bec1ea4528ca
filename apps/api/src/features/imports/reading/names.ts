import { VEHICLE_TYPES, type VehicleType } from "@car-auction/rules/vocabulary";
import { headerKey } from "../../../platform/tables-in/layout";
import { remembered, tidyText } from "./cells";
import { MAKE_SPELLINGS, MODELS_BY_TYPE } from "./known-models";

export interface CarName {
  make: string;
  model: string;
  modelGroup: string | null;
  trim: string | null;
  /** The body that this model usually has. */
  usualType: VehicleType | null;
}

const nameKey = (name: string): string => headerKey(name.replace(/\band\b/gi, ""));

const MAKES = new Map(
  MAKE_SPELLINGS.flatMap((entry) => {
    const [make = "", ...others] = entry.split("|");
    return [make, ...others].map((name) => [nameKey(name), make] as const);
  }),
);

const MODELS = new Map(
  VEHICLE_TYPES.flatMap((type) =>
    MODELS_BY_TYPE[type].split(/,\s+/).map((name) => [nameKey(name), { name, type }] as const),
  ),
);

const SHORT_WORDS =
  /^(?:air|am|bay|big|bob|boy|cab|car|cat|cub|del|eco|eos|fat|fe|fox|geo|in|ion|low|max|neo|new|off|one|pro|ram|red|rio|sky|sol|the|top|two|van|vue|way)$/i;
const NO_NAME = /^(?:all other|all models|unknown|other|n\/a)?$/i;

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

export const placeName = remembered((text) => tidyText(text).replace(/[\p{L}']+/gu, capitalise));

/** Words are capitalised; codes (`XLE`, `G2500`, `FLHX`) stay in capitals. */
const productName = remembered((text) =>
  tidyText(text).replace(/[\p{L}\d]+/gu, (word) => {
    const isCode = /\d/.test(word) || /^[b-df-hj-np-tv-xz]+$/i.test(word) || word.length <= 3;
    return isCode && !SHORT_WORDS.test(word) ? word.toUpperCase() : capitalise(word);
  }),
);

/** Finds the longest known model that the text starts with, word by word. */
const readModel = remembered((text): { name: string; type: VehicleType | null } => {
  const words = tidyText(text).split(" ");
  for (let count = words.length; count > 0; count--) {
    const known = MODELS.get(nameKey(words.slice(0, count).join(" ")));
    const rest = productName(words.slice(count).join(" "));
    if (known) return { name: `${known.name} ${rest}`.trim(), type: known.type };
  }
  return { name: productName(text), type: null };
});

/** IAA writes `530I` and `RX 350` where Copart has the model `530` or `RX` and the rest as trim. */
const MODEL_THEN_VERSION: Record<string, RegExp> = {
  BMW: /^(M?\d{3})\s?([A-Z].*)$/i,
  "Mercedes-Benz": /^([A-Z]{1,3})(?:[\s-]?CLASS$|\s?(\d{2,3}.*)$)/i,
  Lexus: /^([A-Z]{2})\s?(\d{3}.*)$/i,
  Chevrolet: /^(SILVERADO|EXPRESS|SUBURBAN)\s+([CK]?\d{4}.*)$/i,
  GMC: /^(SIERRA|SAVANA)\s+([CK]?\d{4}.*)$/i,
};

function familyOf(make: string, model: string, group: string): string | null {
  const series = make === "BMW" ? /^M?(\d)\d\d$/.exec(model)?.[1] : undefined;
  if (series) return `${series} Series`;
  if (make === "Mercedes-Benz" && /^[A-Z]{1,3}$/.test(model)) return `${model}-Class`;
  // Copart cuts a group at 10 letters, so it counts only where it is whole words of the model.
  const family = readModel(group).name;
  return family && model.startsWith(`${family} `) ? family : null;
}

export const readMake = remembered((text) => MAKES.get(nameKey(text)) ?? productName(text));

/** One spelling for both auctions, as people write it. */
export function readCarName(
  cells: Record<"make" | "model" | "modelGroup" | "trim", string>,
): CarName {
  const make = readMake(cells.make);
  const written = [cells.model, cells.modelGroup].find((name) => !NO_NAME.test(name)) ?? "Other";
  const [, base = written, version = ""] = MODEL_THEN_VERSION[make]?.exec(written) ?? [];
  const { name: model, type } = readModel(
    make === "Mazda" ? base.replace(/^\d$/, "Mazda$&") : base,
  );
  const trim = productName(`${version} ${cells.trim}`);
  return {
    make,
    model,
    modelGroup: familyOf(make, model, cells.modelGroup),
    trim:
      (make === "BMW" ? trim.replace(/^(?:I|E|D|XI)\b/, (end) => end.toLowerCase()) : trim) || null,
    usualType: type,
  };
}

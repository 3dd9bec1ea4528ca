import { day } from "@car-auction/contract/base";
import type { Recall, RecallPart } from "@car-auction/contract/lots";
import { fetchModelNames, fetchRecalls, type NhtsaRecall } from "../../outside/nhtsa";

export interface Vehicle {
  make: string;
  model: string;
  year: number;
}

const MAX_MODEL_NAMES = 4;

const PARTS: [RegExp, RecallPart][] = [
  [/^AIR BAGS/, "airBags"],
  [/^SEAT BELTS/, "seatBelts"],
  [/^(SERVICE BRAKES|PARKING BRAKE)/, "brakes"],
  [/^STEERING/, "steering"],
  [/^SUSPENSION/, "suspension"],
  [/^ENGINE/, "engine"],
  [/^FUEL/, "fuelSystem"],
  [/^(POWER TRAIN|HYBRID PROPULSION)/, "powerTrain"],
  [/^ELECTRICAL/, "electrical"],
  [/LIGHTING/, "lighting"],
  [/^VISIBILITY/, "visibility"],
  [/^BACK OVER/, "camera"],
  [/^(SEATS|CHILD SEAT)/, "seats"],
  [/^(TIRES|WHEELS)/, "tyres"],
  [/^(STRUCTURE|LATCHES)/, "body"],
  [/^(FORWARD COLLISION|LANE DEPARTURE|ELECTRONIC STABILITY|TRACTION|VEHICLE SPEED)/, "driverAids"],
];

/** Words for a drive, body or weight class. Any other, as in `COROLLA CROSS`, makes another car. */
const VARIANT_WORD =
  /^(HYBRID|PLUG|IN|PRIME|P?HEV|B?EV|ELECTRIC|GAS|DIESEL|[24AFR]WD|SEDAN|COUPE|CONVERTIBLE|HATCHBACK|WAGON|(SUPER)?(CREW|CAB)|SUPER|REGULAR|[2-5]DR|[1-5]500(HD)?)$/;

const wordsOf = (name: string): string[] => name.toUpperCase().match(/[A-Z0-9]+/g) ?? [];

/** NHTSA's names for the model: itself, however punctuated, then its variants (`CR-V HYBRID`). */
function namesFor(model: string, known: string[]): string[] {
  const wanted = wordsOf(model).join("");
  const isVariant = (name: string): boolean =>
    wordsOf(name).some(
      (_, last, words) =>
        words.slice(0, last + 1).join("") === wanted &&
        words.slice(last + 1).every((word) => VARIANT_WORD.test(word)),
    );
  const variants = known.filter(isVariant).toSorted((a, b) => a.length - b.length);
  // The list may hold only variants that the recall call refuses, while the plain name works.
  const plain = variants.find((name) => wordsOf(name).join("") === wanted) ?? model.toUpperCase();
  return [...new Set([plain, ...variants])].slice(0, MAX_MODEL_NAMES);
}

function toRecall(reported: NhtsaRecall): Recall {
  return {
    campaign: reported.NHTSACampaignNumber,
    component: reported.Component,
    part: PARTS.find(([pattern]) => pattern.test(reported.Component))?.[1] ?? "other",
    summary: reported.Summary,
    reportedOn:
      day.safeParse(reported.ReportReceivedDate.split("/").reverse().join("-")).data ?? null,
    isSample: false,
  };
}

/** Newest first, each campaign once. */
export async function lookUpRecalls(
  baseUrl: string,
  { make, model, year }: Vehicle,
): Promise<Recall[]> {
  const names = namesFor(model, await fetchModelNames(baseUrl, make, year));
  const replies = await Promise.all(names.map((name) => fetchRecalls(baseUrl, make, name, year)));
  const byCampaign = new Map(
    replies.flat().map((reported) => [reported.NHTSACampaignNumber, toRecall(reported)]),
  );
  return [...byCampaign.values()].toSorted((a, b) =>
    (b.reportedOn ?? "").localeCompare(a.reportedOn ?? ""),
  );
}

import type { Recall } from "@car-auction/contract/lots";
import type { Vehicle } from "./nhtsa-lookup";

const SAMPLES: Pick<Recall, "part" | "component" | "summary">[] = [
  {
    part: "fuelSystem",
    component: "FUEL SYSTEM",
    summary: "The fuel pump may stop while driving. Dealers replace it.",
  },
  {
    part: "airBags",
    component: "AIR BAGS",
    summary: "A seat sensor may switch off the passenger air bag. Dealers replace it.",
  },
  {
    part: "camera",
    component: "BACK OVER PREVENTION",
    summary: "The reversing picture may not appear. Dealers update the software.",
  },
];

/** Made-up recalls for the demo's made-up lots: none, one or two, always the same for a model. */
export function sampleRecalls({ model, year }: Vehicle): Recall[] {
  const first = (model.length + year) % (SAMPLES.length + 1);
  return SAMPLES.slice(first, first + 2).map((sample, position) => ({
    ...sample,
    campaign: `${String(year).slice(2)}V00${position}000`,
    reportedOn: `${year}-11-0${position + 3}`,
    isSample: true,
  }));
}

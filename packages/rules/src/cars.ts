import { type Moment, toMillis } from "./time";

/** The stages that staff record. `won` and `paid` follow from the auction and the invoice. */
export const SHIPPING_STAGES = [
  "picked_up",
  "at_us_port",
  "on_vessel",
  "at_destination_port",
  "delivered",
] as const;
export const CAR_STAGES = ["won", "paid", ...SHIPPING_STAGES] as const;
export type CarStage = (typeof CAR_STAGES)[number];

export function isShippingStage(stage: CarStage): boolean {
  return SHIPPING_STAGES.some((shipping) => shipping === stage);
}

export const TITLE_STATUSES = ["pending", "received", "sent"] as const;
export type TitleStatus = (typeof TITLE_STATUSES)[number];

export const PHOTO_GROUPS = ["auction", "pickup", "port", "delivery"] as const;
export type PhotoGroup = (typeof PHOTO_GROUPS)[number];

export const DOCUMENT_KINDS = [
  "title",
  "bill_of_sale",
  "bill_of_lading",
  "customs",
  "other",
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const CAR_LIMITS = { events: 100, photos: 120, documents: 30, carsPerEvent: 100 } as const;

export interface JourneyStep {
  stage: CarStage;
  place: string;
  at: Moment;
}

export interface Progress {
  stage: CarStage;
  /** When the car first reached its stage. */
  stageAt: Date;
  place: string;
}

/** Where events leave a car. The furthest stage counts, so a late entry never moves it back. */
export function progressOf(events: JourneyStep[]): Progress {
  const inOrder = [...events].sort(
    (a, b) =>
      CAR_STAGES.indexOf(a.stage) - CAR_STAGES.indexOf(b.stage) || toMillis(a.at) - toMillis(b.at),
  );
  const reached = inOrder.find((event) => event.stage === inOrder.at(-1)?.stage);
  if (!reached) throw new Error("A car always has the event of its win");
  return {
    stage: reached.stage,
    stageAt: new Date(reached.at),
    place: inOrder.filter((event) => event.place !== "").at(-1)?.place ?? "",
  };
}

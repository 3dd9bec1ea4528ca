import {
  COLORS,
  DAMAGES,
  DRIVES,
  FUELS,
  LOT_STATUSES,
  ODOMETER_BRANDS,
  RUN_CONDITIONS,
  SALE_TERMS,
  SOURCES,
  TITLE_FLAGS,
  TITLE_TYPES,
  TRANSMISSIONS,
  US_STATES,
  VEHICLE_TYPES,
} from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { moment } from "./base";

export const lotIdSchema = z.string().max(64);

export const lotSchema = z.object({
  id: z.string(),
  source: z.enum(SOURCES),
  lotNumber: z.string(),
  vin: z.string().nullable(),
  year: z.int(),
  make: z.string(),
  model: z.string(),
  trim: z.string().nullable(),
  /** Miles. */
  odometer: z.int().nullable(),
  odometerBrand: z.enum(ODOMETER_BRANDS),
  damage: z.enum(DAMAGES),
  secondaryDamage: z.enum(DAMAGES).nullable(),
  titleType: z.enum(TITLE_TYPES),
  titleFlags: z.array(z.enum(TITLE_FLAGS)),
  usState: z.enum(US_STATES),
  city: z.string().nullable(),
  saleAt: moment.nullable(),
  saleTerms: z.enum(SALE_TERMS).nullable(),
  currentBid: z.int(),
  status: z.enum(LOT_STATUSES),
  vehicleType: z.enum(VEHICLE_TYPES),
  vehicleTypeGuessed: z.boolean(),
  engineCc: z.int().nullable(),
  fuel: z.enum(FUELS).nullable(),
  drive: z.enum(DRIVES).nullable(),
  transmission: z.enum(TRANSMISSIONS).nullable(),
  color: z.enum(COLORS).nullable(),
  runCondition: z.enum(RUN_CONDITIONS),
  hasKeys: z.boolean().nullable(),
  /** Paths on this server. Add `?size=thumb` or `?size=card` for a smaller one. */
  photos: z.array(z.string()),
  isSample: z.boolean(),
  listedAt: moment,
  cachedAt: moment,
});
export type Lot = z.infer<typeof lotSchema>;

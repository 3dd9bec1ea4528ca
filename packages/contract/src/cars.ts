import { z } from "zod";
import { id, listOf, pageOf, pageQuery, route } from "./base";
import { carDetailSchema, carSchema } from "./car";

export { carsStaffContract } from "./cars-staff";

export const carsContract = {
  list: route("GET", "/cars", "Purchased cars, newest first")
    .input(pageQuery)
    .output(pageOf(carSchema)),
  names: route("GET", "/cars/names", "The newest 2,000 cars in brief, for choosing one").output(
    listOf(carSchema.pick({ id: true, name: true, vin: true, lotId: true })),
  ),
  get: route("GET", "/cars/{id}", "One car, with its photos and timeline")
    .input(z.object({ id }))
    .output(carDetailSchema),
};

export const carsErrors = {
  CAR_NOT_FOUND: 404,
  CAR_CANCELLED: 409,
  CAR_EVENT_IN_FUTURE: 400,
  CAR_EVENT_FIXED: 409,
  CAR_PHOTO_FIXED: 409,
  CAR_RECORD_FULL: 409,
} as const;

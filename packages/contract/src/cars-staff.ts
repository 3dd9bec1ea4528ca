import {
  CAR_LIMITS,
  CAR_STAGES,
  DOCUMENT_KINDS,
  PHOTO_GROUPS,
  SHIPPING_STAGES,
  TITLE_STATUSES,
} from "@car-auction/rules/cars";
import { LIMITS } from "@car-auction/rules/limits";
import { z } from "zod";
import { done, id, moment, pageOf, pageQuery, route, text } from "./base";
import { carDetailSchema, carSchema } from "./car";
import { uploadUrl } from "./media";

export const ownerSchema = z.object({ id, name: z.string(), email: z.string() });

export const carEventSchema = z.object({
  stage: z.enum(SHIPPING_STAGES, "required"),
  place: text(200),
  /** Now, if left out. */
  at: moment.optional(),
  note: z.string().trim().max(1000, "tooLong").optional(),
});

export const carDocumentSchema = z.object({
  name: text(200),
  kind: z.enum(DOCUMENT_KINDS, "required"),
});

const staffCarSchema = carSchema.extend({ buyer: ownerSchema });
export type StaffCar = z.infer<typeof staffCarSchema>;

export const carsStaffContract = {
  list: route("GET", "/staff/cars", "Every buyer's cars, newest first")
    .input(
      pageQuery.extend({
        query: z.string().trim().max(LIMITS.queryLength, "tooLong").optional(),
        stage: z.enum(CAR_STAGES).optional(),
        buyerId: id.optional(),
      }),
    )
    .output(pageOf(staffCarSchema)),
  get: route("GET", "/staff/cars/{id}", "One car")
    .input(z.object({ id }))
    .output(carDetailSchema.extend({ buyer: ownerSchema })),
  addEvent: route("POST", "/staff/cars/events", "Add one event to one car or to several")
    .input(
      carEventSchema.extend({
        carIds: z.array(id).min(1, "required").max(CAR_LIMITS.carsPerEvent, "tooLarge"),
      }),
    )
    .output(done),
  removeEvent: route("DELETE", "/staff/cars/{id}/events/{eventId}", "Take back a mistaken event")
    .input(z.object({ id, eventId: id }))
    .output(done),
  setTitleStatus: route("PUT", "/staff/cars/{id}/title", "Set the title status")
    .input(z.object({ id, titleStatus: z.enum(TITLE_STATUSES) }))
    .output(done),
  addPhotos: route("POST", "/staff/cars/{id}/photos", "Attach uploaded photos")
    .input(
      z.object({
        id,
        group: z.enum(PHOTO_GROUPS),
        photos: z.array(uploadUrl).min(1, "required").max(CAR_LIMITS.photos, "tooLarge"),
      }),
    )
    .output(done),
  addDocument: route("POST", "/staff/cars/{id}/documents", "Attach an uploaded PDF")
    .input(carDocumentSchema.extend({ id, url: uploadUrl }))
    .output(done),
  removeFile: route("DELETE", "/staff/cars/{id}/files/{mediaId}", "Take back a photo or document")
    .input(z.object({ id, mediaId: id }))
    .output(done),
};

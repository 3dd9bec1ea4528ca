import { z } from "zod";
import { route } from "./base";
import { lotIdSchema, lotSchema } from "./lot";

export const lotsContract = {
  get: route("GET", "/lots/{id}", "One lot")
    .input(z.object({ id: lotIdSchema }))
    .output(lotSchema),
};

export const lotsStaffContract = {};

export const lotsErrors = { LOT_NOT_FOUND: 404 } as const;

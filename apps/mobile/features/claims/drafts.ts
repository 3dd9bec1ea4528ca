import { newClaimSchema, optionalTypedAmount } from "@car-auction/contract/claim";
import { useCallback } from "react";
import { z } from "zod";
import { newId } from "@/features/media/new-id";
import { discardPhotos } from "@/features/media/uploads";
import { useKeptValue } from "./kept-value";

export const claimFormSchema = newClaimSchema
  .omit({ photos: true })
  .extend({ amount: optionalTypedAmount, photoIds: z.array(z.string()) });

export type ClaimFormValues = z.input<typeof claimFormSchema>;
export type ClaimForm = z.output<typeof claimFormSchema>;
export type Draft = Partial<ClaimFormValues> & { clientId: string };

const NONE: Draft[] = [];

export function blankDraft(carId = ""): Draft {
  const lists = { areas: [], missingItems: [], photoIds: [] };
  return { clientId: newId(), carId, description: "", amount: "", ...lists };
}

/** Choosing a car and a type is not yet work that is worth keeping. */
function hasWork({ description, amount, areas, missingItems, photoIds }: Draft): boolean {
  return [description, amount, areas, missingItems, photoIds].some((field) => field?.length);
}

export interface Drafts {
  /** The last edited first. Undefined until they have been read. */
  drafts: Draft[] | undefined;
  save(draft: Draft): void;
  discard(draft: Draft): void;
}

export function useDrafts(): Drafts {
  const [drafts, update] = useKeptValue("claim-drafts", NONE);
  const save = useCallback(
    (draft: Draft) =>
      update((all) => {
        const others = all.filter(({ clientId }) => clientId !== draft.clientId);
        return hasWork(draft) ? [draft, ...others] : others;
      }),
    [update],
  );
  const discard = ({ clientId, photoIds = [] }: Draft): void => {
    save({ clientId });
    discardPhotos(photoIds);
  };
  return { drafts, save, discard };
}

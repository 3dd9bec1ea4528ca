import { draftOf, type RateDraft, readDraft } from "@car-auction/contract/rate-draft";
import type { RateVersion } from "@car-auction/contract/rates";
import type { RateProblem } from "@car-auction/rules/rate-checks";
import type { Rates } from "@car-auction/rules/rates";
import { useMemo } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useStaffSession } from "@/lib/api";

interface KeptDraft {
  staffId: string | undefined;
  basedOn: number;
  cells: RateDraft;
}

/** Outlives a reload or a visit to another page, for as long as the browser's tab is open. */
const useKeptDraft = create(
  persist((): { kept: KeptDraft | null } => ({ kept: null }), {
    name: "rates-draft",
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export interface Draft {
  cells: RateDraft;
  /** Null while there are problems. */
  rates: Rates | null;
  problems: RateProblem[];
  isEdited: boolean;
  /** Another version has been published since the first edit. */
  isOutdated: boolean;
  edit(changes: Partial<RateDraft>): void;
  /** Returns the function that brings the draft back. */
  discard(): () => void;
}

/** The current rates with this person's unpublished edits. */
export function useDraft(current: RateVersion): Draft {
  const staffId = useStaffSession(({ user }) => user?.id);
  const kept = useKeptDraft((state) => (state.kept?.staffId === staffId ? state.kept : null));
  const cells = useMemo(() => kept?.cells ?? draftOf(current), [kept, current]);
  const { value, problems } = useMemo(() => readDraft(cells), [cells]);
  const basedOn = kept?.basedOn ?? current.id;
  return {
    cells,
    rates: value,
    problems,
    isEdited: kept !== null,
    isOutdated: basedOn !== current.id,
    edit: (changes) =>
      useKeptDraft.setState({ kept: { staffId, basedOn, cells: { ...cells, ...changes } } }),
    discard() {
      useKeptDraft.setState({ kept: null });
      return () => useKeptDraft.setState({ kept });
    },
  };
}

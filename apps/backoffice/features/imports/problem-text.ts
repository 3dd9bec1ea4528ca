import { useLocale } from "@car-auction/client";
import type { LotImport } from "@car-auction/contract/imports-staff";

/** Why an import failed or is held, or nothing. */
export function useProblemText(): (lotImport: LotImport) => string {
  const { lookUp } = useLocale();
  return ({ problem }) => (problem && lookUp(`errors.${problem.code}`, problem.data)) ?? "";
}

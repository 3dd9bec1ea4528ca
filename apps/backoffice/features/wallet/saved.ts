import { useT } from "@car-auction/client";
import { toast } from "@car-auction/ui";

/** Options for a sheet's write: on success, say so and close. */
export function useSaved(close: () => void): { onSuccess(): void } {
  const t = useT();
  return {
    onSuccess() {
      toast(t("common.saved"));
      close();
    },
  };
}

import { useT } from "@car-auction/client";
import { useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";

export const NOBODY = "none";

export function useAssignees(): { value: string; label: string }[] {
  const t = useT();
  const staff = useQuery(api.staff.claims.assignees.queryOptions()).data?.items ?? [];
  return [
    { value: NOBODY, label: t("staff.claims.nobody") },
    ...staff.map(({ id, name, email }) => ({ value: id, label: name || email })),
  ];
}

import type { StaffRole } from "@car-auction/contract/base";
import { useStaffSession } from "./api";

/** For disabling what the server would refuse. */
export function useHasRole(role: StaffRole): boolean {
  return useStaffSession(({ user }) => user?.staffRoles.includes(role) ?? false);
}

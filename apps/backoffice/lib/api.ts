import { createApi, createQueryClient } from "@car-auction/client";
import { contract } from "@car-auction/contract";
import type { User } from "@car-auction/contract/account";
import { create } from "zustand";

/** The token is in the back office's own HttpOnly cookie, which this header selects. */
export const AUTH_HEADERS = { "x-client": "back-office" };

export const queryClient = createQueryClient();

/** Undefined until the server has said whether there is a session. */
export const useStaffSession = create<{ user: User | null | undefined }>(() => ({
  user: undefined,
}));

export function forgetSession(): void {
  if (useStaffSession.getState().user) queryClient.clear();
  useStaffSession.setState({ user: null });
}

export const api = createApi(contract, {
  origin: window.location.origin,
  headers: () => AUTH_HEADERS,
  onSessionRefused: forgetSession,
});

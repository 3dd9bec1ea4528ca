import type { User } from "@car-auction/contract/account";
import { createContext, useContext } from "react";

export const CurrentUser = createContext<User | null>(null);

export function useUser(): User {
  const user = useContext(CurrentUser);
  if (!user) throw new Error("useUser needs a signed-in screen");
  return user;
}

import { type User, userSchema } from "@car-auction/contract/account";
import type { Language } from "@car-auction/rules/vocabulary";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { clearAccountStorage } from "./account-storage";
import { loadCredentials, saveCredentials } from "./credentials";
import { deviceLanguage, USER_KEY } from "./stored-session";

interface SessionState {
  restored: boolean;
  /** The last known profile, kept so that the app opens offline. */
  user: User | null;
  language: Language;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  user: null,
  language: deviceLanguage(),
}));

export async function restoreSession(): Promise<void> {
  try {
    const user = userSchema.parse(JSON.parse((await AsyncStorage.getItem(USER_KEY)) ?? "null"));
    if (await loadCredentials()) useSession.setState({ user, language: user.language });
  } catch {
    // Nothing stored, or nothing readable: the user signs in.
  }
  useSession.setState({ restored: true });
}

export async function rememberUser(user: User): Promise<void> {
  useSession.setState({ user, language: user.language });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function beginSession({ token, user }: { token: string; user: User }): Promise<void> {
  await Promise.all([saveCredentials(token), clearAccountStorage()]);
  await rememberUser(user);
}

/** Returns to Welcome and clears what this account kept on the device. */
export async function forgetSession(): Promise<void> {
  useSession.setState({ user: null });
  await Promise.all([
    saveCredentials(null),
    AsyncStorage.removeItem(USER_KEY),
    clearAccountStorage(),
  ]);
}

export function chooseLanguage(language: Language): void {
  useSession.setState({ language });
}

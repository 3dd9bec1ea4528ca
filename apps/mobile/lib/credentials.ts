import * as SecureStore from "expo-secure-store";

const KEY = "session-token";
let token: string | null = null;

/** Returns whether a session may still be open. */
export async function loadCredentials(): Promise<boolean> {
  token = await SecureStore.getItemAsync(KEY);
  return token !== null;
}

export async function saveCredentials(newToken: string | null): Promise<void> {
  token = newToken;
  await (newToken ? SecureStore.setItemAsync(KEY, newToken) : SecureStore.deleteItemAsync(KEY));
}

export function authHeaders(): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

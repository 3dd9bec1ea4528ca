import AsyncStorage from "@react-native-async-storage/async-storage";

const PREFIX = "account:";

/** The storage key of something that belongs to one account and goes when it signs out. */
export function accountKey(userId: string, name: string): string {
  return `${PREFIX}${userId}:${name}`;
}

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function clearAccountStorage(): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(PREFIX));
}

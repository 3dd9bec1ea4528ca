import { isRunningInExpoGo } from "expo";
import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

export interface ProviderAnswer {
  answer: string;
  codeVerifier: string;
}

export const returnAddress = (): string => (isRunningInExpoGo() ? createURL("") : "car-auction://");

/** Shows the provider's page and returns its answer; null if the user closed it. */
export async function visitProvider(
  url: string,
  codeVerifier: string,
): Promise<ProviderAnswer | null> {
  const result = await openAuthSessionAsync(url, returnAddress());
  if (result.type !== "success") return null;
  const answer = new URL(result.url).searchParams.get("answer");
  return answer ? { answer, codeVerifier } : null;
}

/** Only a browser comes back from the provider by loading the app anew. */
export const takeReturnedAnswer = (): ProviderAnswer | null => null;

import type { ProviderAnswer } from "./provider-visit";

const ATTEMPT_KEY = "provider-attempt";

export const returnAddress = (): string => "/";

/** Leaves the page. The answer arrives through {@link takeReturnedAnswer} when it loads again. */
export async function visitProvider(url: string, codeVerifier: string): Promise<null> {
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify({ codeVerifier, from: location.href }));
  location.assign(url);
  return null;
}

export function takeReturnedAnswer(): ProviderAnswer | null {
  const attempt = JSON.parse(sessionStorage.getItem(ATTEMPT_KEY) ?? "null");
  const answer = new URLSearchParams(location.search).get("answer");
  if (attempt && answer) {
    // First go back to the address that the visitor asked for, and finish there.
    sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify({ ...attempt, answer }));
    location.replace(attempt.from);
    return null;
  }
  sessionStorage.removeItem(ATTEMPT_KEY);
  return attempt?.answer ? { answer: attempt.answer, codeVerifier: attempt.codeVerifier } : null;
}

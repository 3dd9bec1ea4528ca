import type { ProviderAnswer } from "./provider-visit";

const ATTEMPT_KEY = "provider-attempt";

export const returnAddress = (): string => "/";

/** Leaves the page. The answer arrives through {@link takeReturnedAnswer} when it loads again. */
export async function visitProvider(url: string, codeVerifier: string): Promise<null> {
  sessionStorage.setItem(
    ATTEMPT_KEY,
    JSON.stringify({ codeVerifier, from: location.pathname + location.search }),
  );
  location.assign(url);
  return null;
}

// Read before the router starts, which then sees the address that the visitor first asked for.
let returned = ((): ProviderAnswer | null => {
  const answer = new URLSearchParams(location.search).get("answer");
  const attempt = sessionStorage.getItem(ATTEMPT_KEY);
  if (!answer || !attempt) return null;
  sessionStorage.removeItem(ATTEMPT_KEY);
  const { codeVerifier, from } = JSON.parse(attempt);
  history.replaceState(null, "", from);
  return { answer, codeVerifier };
})();

export function takeReturnedAnswer(): ProviderAnswer | null {
  const taken = returned;
  returned = null;
  return taken;
}

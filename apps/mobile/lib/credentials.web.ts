// The website's token lives in an HttpOnly cookie that the server sets and scripts cannot read.

export async function loadCredentials(): Promise<boolean> {
  return true;
}

export async function saveCredentials(): Promise<void> {}

export function authHeaders(): Record<string, string> {
  return { "x-client": "website" };
}

import type { Config } from "../platform/config";

// React Native for the web writes its styles inline, and picked photos are read from blob: URLs.
const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
];
// No default-src or object-src: a browser's PDF viewer runs under the PDF's own policy.
const API_POLICY = ["script-src 'none'", "base-uri 'none'", "frame-ancestors 'self'"];

export function securityHeaders(config: Config, part: "pages" | "api"): Map<string, string> {
  const headers = new Map([
    ["content-security-policy", (part === "api" ? API_POLICY : PAGE_POLICY).join("; ")],
    ["x-content-type-options", "nosniff"],
    ["referrer-policy", "no-referrer"],
  ]);
  if (config.PUBLIC_URL?.startsWith("https:")) {
    headers.set("strict-transport-security", "max-age=31536000");
  }
  return headers;
}

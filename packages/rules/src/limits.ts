const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  photoBytes: 15 * MEGABYTE,
  photoPixels: 60_000_000,
  pdfBytes: 25 * MEGABYTE,
  lotFileBytes: 500 * MEGABYTE,
  jsonBytes: 256 * 1024,
  queryLength: 200,
  messageLength: 5000,
  dollars: 10_000_000,
} as const;

export const PAGE_SIZE = 30;

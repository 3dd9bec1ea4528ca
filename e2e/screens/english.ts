const NAMES = [
  ...["Copart", "IAA", "NHTSA", "Apple", "Google", "English"],
  ...["SWIFT", "IBAN", "JPEG", "WebP", "HEIC"],
  // Buyers know these two US documents by their American names.
  ...["Salvage", "Bill of Sale"],
];
/** Anything with a digit (a VIN, `UTC+4`), up to three capitals (`USD`, `TX`), and addresses. */
const CODE = /\S+@\S+|https?:\S+|[\w-]*\d[\w-]*|\b[A-Z]{1,3}\b/g;

/** The texts that still have Latin letters once names, codes and `quoted` texts are taken out. */
export function findEnglish(texts: string[], quoted: string[] = []): string[] {
  const exempt = [...NAMES, ...quoted]
    .sort((a, b) => b.length - a.length)
    .map((text) => text.replace(/[^\w\s]/g, "\\$&"));
  const names = new RegExp(`(?<![a-z])(${exempt.join("|")})(?![a-z])`, "gi");
  return [...new Set(texts)].filter((text) =>
    /[a-z]/i.test(text.replace(names, " ").replace(CODE, "")),
  );
}

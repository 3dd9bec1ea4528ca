/** ISO 7064 MOD 97-10, with A to Z counted as 10 to 35. */
function mod97(text: string): number {
  const digits = [...text].map((character) => Number.parseInt(character, 36)).join("");
  return Number(BigInt(digits) % 97n);
}

/** An IBAN or a bank's reference, without the spacing and case that differ between statements. */
export function normalizeBankCode(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/[\s\p{Cf}]/gu, "")
    .toUpperCase();
}

export function isIban(code: string): boolean {
  return (
    /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(code) && mod97(code.slice(4) + code.slice(0, 4)) === 1
  );
}

/** What a buyer writes on a transfer. Its check digits keep a typo from naming another buyer. */
export function personalReference(depositNumber: number): string {
  const check = 98 - mod97(`${depositNumber}00`);
  return `CA${depositNumber}${String(check).padStart(2, "0")}`;
}

/** The deposit that a typed personal reference names, or null if its check digits do not fit. */
export function depositNumberOf(typed: string): number | null {
  const reference = normalizeBankCode(typed).replaceAll("-", "");
  const number = Number(/^CA(\d{5,9})\d{2}$/.exec(reference)?.[1]);
  return number && personalReference(number) === reference ? number : null;
}

/** An IBAN as it is printed: in fours. */
export function groupIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, "$& ");
}

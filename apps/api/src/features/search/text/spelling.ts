/** A word in Latin letters, with what is needed to judge how near another one is. */
export interface Spelling {
  letters: string;
  sound: string;
  digits: string;
  /** One bit for each family of consonants in `sound`. */
  consonants: number;
}

/** Brings English spellings close to how they are written by ear. In order. */
const SOUND_RULES: [RegExp, string][] = [
  [/^wr/, "r"],
  [/igh/g, "ai"],
  [/sion/g, "jn"],
  [/t?s?ch|sh/g, "ʃ"],
  [/dge?|(?<=n)ge$/g, "j"],
  [/ph/g, "f"],
  [/th/g, "t"],
  [/c(?=[eiy])/g, "s"],
  [/ck?|q/g, "k"],
  [/x/g, "ks"],
  [/w/g, "v"],
  [/y|ee|ea(?=[^r])/g, "i"],
  [/oo|(?<=[^aeiou])iu/g, "u"],
  [/(\D)\1+/g, "$1"],
  [/(?<=..[^aeiou])e$/, ""],
];

const VOWELS = "aeiouy";
const FAMILIES = [VOWELS, "fvpw", "szʃ", "gj", "kcq", "b", "dt", "h", "l", "m", "n", "r", "x"];
const FAMILY_OF = new Uint8Array("ʃ".charCodeAt(0) + 1);
for (const [position, letters] of FAMILIES.entries()) {
  for (const letter of letters) FAMILY_OF[letter.charCodeAt(0)] = position + 1;
}
const VOWEL = 1;
const SLIGHT = 0.4;
const SWAP = 0.7;

const familyAt = (word: string, at: number): number => FAMILY_OF[word.charCodeAt(at)] ?? 0;

export function spellingOf(letters: string): Spelling {
  const sound = SOUND_RULES.reduce((word, [from, to]) => word.replace(from, to), letters);
  let consonants = 0;
  for (let at = 0; at < sound.length; at++) consonants |= 1 << familyAt(sound, at);
  return { letters, sound, digits: letters.replace(/\D/g, ""), consonants: consonants >>> 2 };
}

const gapCost = (word: string, at: number): number => (familyAt(word, at) === VOWEL ? SLIGHT : 1);

/**
 * Edit distance in which vowels, kindred consonants and swapped neighbours cost less than one.
 * It stops, with infinity, once the cost is sure to pass `most`.
 */
function editCost(a: string, b: string, most: number): number {
  let twoBack: number[] = [];
  let back = [0];
  let leastBack = 0;
  for (let j = 0; j < b.length; j++) back.push((back[j] as number) + gapCost(b, j));
  for (let i = 0; i < a.length; i++) {
    const family = familyAt(a, i);
    const gap = gapCost(a, i);
    let least = (back[0] as number) + gap;
    const row = [least];
    for (let j = 0; j < b.length; j++) {
      const kindred = family !== 0 && family === familyAt(b, j);
      const swapped = i > 0 && j > 0 && a[i] === b[j - 1] && a[i - 1] === b[j];
      const cost = Math.min(
        (back[j] as number) + (a[i] === b[j] ? 0 : kindred ? SLIGHT : 1),
        (back[j + 1] as number) + gap,
        (row[j] as number) + gapCost(b, j),
        swapped ? (twoBack[j - 1] as number) + SWAP : Number.POSITIVE_INFINITY,
      );
      row.push(cost);
      least = Math.min(least, cost);
    }
    if (least > most && leastBack + SWAP > most) return Number.POSITIVE_INFINITY;
    twoBack = back;
    back = row;
    leastBack = least;
  }
  return back[b.length] as number;
}

function toleranceFor(length: number): number {
  if (length <= 2) return 0;
  if (length === 3) return SLIGHT;
  return length <= 5 ? 1 : length <= 7 ? 1.4 : 1.9;
}

function hasThreeBits(bits: number): boolean {
  const withoutOne = bits & (bits - 1);
  return (withoutOne & (withoutOne - 1)) !== 0;
}

/** How far a typed word is from a known one, or null if too far. Digits must agree: 150 is not 250. */
export function distanceBetween(typed: Spelling, known: Spelling): number | null {
  if (hasThreeBits(typed.consonants ^ known.consonants) || typed.digits !== known.digits)
    return null;
  if (Math.abs(typed.sound.length - known.sound.length) > 3) return null;
  const length = Math.min(typed.letters.length, known.letters.length + 1) - typed.digits.length;
  const most = toleranceFor(length) + 1e-6;
  const cost = Math.min(
    editCost(typed.letters, known.letters, most),
    editCost(typed.sound, known.sound, most),
  );
  return cost <= most ? cost : null;
}

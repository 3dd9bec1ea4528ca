/**
 * The Latin letters that each Georgian and Russian letter can stand for: first by sound, then by
 * other habits, such as typing a look-alike (`х5` for `X5`, `с300` for `C 300`).
 */
const READINGS = new Map(
  `икс x|იქს x|эф f|ეფ ef f|дж j g|кс ks x|ქს ks x
  ა a|ბ b|გ g|დ d|ე e|ვ v w|ზ z s|თ t th|ი i y|კ k c q|ლ l|მ m|ნ n|ო o|პ p|ჟ j|რ r|ს s c|ტ t|უ u w
  ფ f p|ქ k c q x|ღ g|ყ k|შ sh|ჩ ch|ც c ts|ძ dz|წ ts|ჭ ch|ხ h x|ჯ j g|ჰ h
  а a|б b|в v w b|г g|д d|е e|ё io e|ж j g|з z s|и i y|й i y|к k c q|л l|м m|н n h|о o|п p|р r p
  с s c|т t|у u y|ф f|х h x|ц c ts|ч ch|ш sh|щ sh|ъ|ы i y|ь|э e|ю iu u q|я ia ja`
    .split(/[|\n]/)
    .map((entry) => entry.trim().split(" "))
    .map(([letter = "", ...latin]) => [letter, latin.length > 0 ? latin : [""]]),
);
const FOREIGN = new RegExp([...READINGS.keys()].join("|"), "g");

/** Names of Latin letters, as in `ку5` for `Q5` and `джиэмси` for `GMC`. */
const LETTER_NAMES = new Map(
  `a эй ეი|b бэ бе би ბე ბი|c си цэ це სი ცე|d ди дэ დი დე|e е и ე ი|f эф ეფ|g джи гэ ჯი გე|h аш эйч ჰაშ
  k кей ка კა|l эль эл ელ|m эм ემ|n эн ენ|q кью ку ქიუ ქუ კუ|r эр ар ერ არ|s эс ეს|t ти тэ ტი ტე
  v ви вэ ვი ვე|x икс იქს|y игрек вай|z зет ზეტ`
    .split(/[|\n]/)
    .map((entry) => entry.trim().split(" "))
    .flatMap(([letter = "", ...names]) => names.map((name) => [name, letter] as const)),
);
const LETTER_NAME = new RegExp(
  [...LETTER_NAMES.keys()].sort((a, b) => b.length - a.length).join("|"),
  "g",
);
const RUSSIAN_KEYS = "фисвуапршолдьтщзйкыегмцчня";
const GEORGIAN_KEYS = "აბცდეფგჰიჯკლმნოპქრსტუვწხყზ";

function latinOnSameKey(letter: string): string {
  const position = Math.max(RUSSIAN_KEYS.indexOf(letter), GEORGIAN_KEYS.indexOf(letter));
  return "abcdefghijklmnopqrstuvwxyz"[position] ?? letter;
}

/** The word if it names its letters one by one, and if it was typed in the wrong keyboard layout. */
export function otherSpellings(word: string): string[] {
  return [
    word.replace(LETTER_NAME, (name) => LETTER_NAMES.get(name) ?? name),
    word.replace(/\p{L}/gu, latinOnSameKey),
  ];
}

export function isForeign(word: string): boolean {
  return /[\p{sc=Georgian}\p{sc=Cyrillic}]/u.test(word);
}

/** Georgian ends a name in ი after a consonant: პრიუსი is Prius, yet აუდი is Audi. */
function stemsOf(word: string): string[] {
  return word.length > 2 && word.endsWith("ი") ? [word, word.slice(0, -1)] : [word];
}

/** The word in Latin letters, by sound. */
export function transliterations(word: string): string[] {
  // ц is the c of Civic, and the ts of Mitsubishi.
  const spellings = new Set(stemsOf(word).flatMap((stem) => [stem, stem.replace(/[цც]/g, "ts")]));
  return [...spellings].map((spelling) =>
    spelling.replace(FOREIGN, (letter) => READINGS.get(letter)?.[0] ?? letter),
  );
}

/** Matches each letter-for-letter reading of a word made of letters and digits, or its beginning. */
export function readingsOf(word: string, { asBeginning = false } = {}): RegExp {
  const patterns = stemsOf(word).map((stem) =>
    stem.replace(FOREIGN, (letter) => `(?:${READINGS.get(letter)?.join("|")})`),
  );
  return new RegExp(`^(?:${patterns.join("|")})${asBeginning ? "" : "$"}`);
}

import { copyFile, mkdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import subsetFont from "subset-font";

const { resolve } = createRequire(import.meta.url);
const output = (name: string): URL => new URL(`../fonts/${name}`, import.meta.url);

const span = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

const LATIN = span(0x20, 0x7e) + span(0xa0, 0xff);
const CYRILLIC = `${span(0x410, 0x44f)}Ёё`;
const GEORGIAN = span(0x10d0, 0x10f0);
const SIGNS = "–—‘’“”„•…−≈≤≥→←№₾€\u202f";

async function writeSubset(name: string, source: string, characters: string): Promise<void> {
  const font = await readFile(resolve(source));
  const noLayoutClosure = true;
  await writeFile(
    output(`${name}.ttf`),
    await subsetFont(font, characters, { targetFormat: "sfnt", noLayoutClosure }),
  );
  await writeFile(
    output(`${name}.woff2`),
    await subsetFont(font, characters, { targetFormat: "woff2", noLayoutClosure }),
  );
}

await mkdir(output(""), { recursive: true });
for (const [name, weight] of Object.entries({ "FiraGO-Regular": 400, "FiraGO-SemiBold": 600 })) {
  await writeSubset(
    name,
    `@fontsource/firago/files/firago-latin-${weight}-normal.woff2`,
    LATIN + CYRILLIC + GEORGIAN + SIGNS,
  );
}
await copyFile(resolve("@fontsource/firago/LICENSE"), output("FiraGO-LICENSE"));

const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const allGlyphs: Record<string, number> = JSON.parse(
  await readFile(resolve(`${ICONS}/glyphmaps/Ionicons.json`), "utf8"),
);
const glyphs = Object.fromEntries(
  Object.entries(allGlyphs).filter(([name]) => name.endsWith("-outline") || name === "star"),
);
await writeSubset(
  "Icons",
  `${ICONS}/Fonts/Ionicons.ttf`,
  String.fromCodePoint(...Object.values(glyphs)),
);
await writeFile(output("icons.json"), JSON.stringify(glyphs));

import sharp from "sharp";
import { expect, test } from "vitest";
import { pdfPages, pdfText } from "../../testing/pdf";
import { writePdf } from "./writer";

const options = { title: "Test", language: "en", footer: "Foot" } as const;

test("Georgian, Russian and English read back as written", async () => {
  const line = "ავტომობილის ისტორია · Отчёт об истории · Official file 1 200 ₾";
  expect(await pdfText(await writePdf(options, (pdf) => pdf.title(line)))).toContain(line);
});

test("characters outside the font get the nearest that it has", async () => {
  const bytes = await writePdf(options, (pdf) =>
    pdf.paragraph("Škoda\tᲗᲑᲘᲚᲘᲡᲘ\u202e\0 車 🚗 (end)"),
  );
  expect(await pdfText(bytes)).toContain("Skoda თბილისი ? ? (end)");
});

test("a long table repeats its headings and numbers its pages", async () => {
  const rows = Array.from({ length: 60 }, (_, row) => [`Line ${row}.`, "$1"]);
  const pages = await pdfPages(
    await writePdf(options, (pdf) =>
      pdf.table([{ heading: "Item" }, { heading: "Amount" }], rows, ["Total", "$60"]),
    ),
  );
  expect(pages).toHaveLength(2);
  expect(pages[1]).toMatch(/^Item Amount .* Line 59\. \$1 Total \$60 Foot 2 \/ 2$/);
  expect(pages.join().match(/Line \d+\./g)).toHaveLength(60);
});

test("a value longer than a page is printed whole, before what follows", async () => {
  const text = await pdfText(
    await writePdf(options, (pdf) =>
      pdf.facts([
        ["Note", `${"word\n".repeat(150)}${"x".repeat(500)}`],
        ["Absent", null],
        ["After", "it"],
      ]),
    ),
  );
  expect(text.match(/word/g)).toHaveLength(150);
  expect(text.match(/x/g)).toHaveLength(500);
  expect(text).toMatch(/x After it/);
  expect(text).not.toContain("Absent");
});

test("a picture stays on the page of its caption", async () => {
  const bytes = await sharp({ create: { width: 8, height: 6, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();
  const pictures = Array.from({ length: 8 }, (_, at) => ({ bytes, caption: `Photo ${at + 1}` }));
  const pages = await pdfPages(await writePdf(options, (pdf) => pdf.pictures(pictures, 2)));
  expect(pages[1]).toBe("Photo 7 Photo 8 Foot 2 / 2");
});

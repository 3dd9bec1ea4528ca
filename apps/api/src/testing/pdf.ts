import { extractText } from "unpdf";

/** Each page's text as PDF.js reads it, with every run of spaces and line breaks as one space. */
export async function pdfPages(pdf: Uint8Array | ArrayBuffer): Promise<string[]> {
  // PDF.js takes the bytes over, so it gets a copy.
  const { text } = await extractText(new Uint8Array(pdf).slice());
  return text.map((page) => page.replace(/\s+/g, " ").trim());
}

export async function pdfText(pdf: Uint8Array | ArrayBuffer): Promise<string> {
  return (await pdfPages(pdf)).join(" ");
}

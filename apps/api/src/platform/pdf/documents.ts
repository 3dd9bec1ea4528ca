import { EncryptedPDFError, PDFDocument } from "@cantoo/pdf-lib";

export type PdfProblem = "not_pdf" | "encrypted" | "damaged";

// Readers look this far into each end of a file for its markers (ISO 32000, annex H).
const MARKER_WINDOW = 1024;

const open = (bytes: Uint8Array): Promise<PDFDocument> =>
  PDFDocument.load(bytes, { throwOnInvalidObject: true, updateMetadata: false });

async function copyInto(target: PDFDocument, source: PDFDocument): Promise<void> {
  for (const page of await target.copyPages(source, source.getPageIndices())) target.addPage(page);
}

/** Counts an uploaded PDF's pages, or says why they cannot be used. */
export async function inspectPdf(
  bytes: Buffer,
): Promise<{ pages: number } | { problem: PdfProblem }> {
  if (!bytes.subarray(0, MARKER_WINDOW).includes("%PDF-")) return { problem: "not_pdf" };
  // The parser forgives a download that was cut short, and would drop pages without a word.
  if (!bytes.subarray(-MARKER_WINDOW).includes("%%EOF")) return { problem: "damaged" };
  try {
    const document = await open(bytes);
    await copyInto(await PDFDocument.create(), document);
    const pages = document.getPageCount();
    return pages > 0 ? { pages } : { problem: "damaged" };
  } catch (error) {
    return { problem: error instanceof EncryptedPDFError ? "encrypted" : "damaged" };
  }
}

/** The first PDF followed by the second's pages. */
export async function appendPdf(
  first: Uint8Array,
  second: Uint8Array,
): Promise<Buffer<ArrayBuffer>> {
  const joined = await open(first);
  await copyInto(joined, await open(second));
  return Buffer.from(await joined.save());
}

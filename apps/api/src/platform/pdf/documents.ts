import { EncryptedPDFError, PDFDocument } from "@cantoo/pdf-lib";

const open = (bytes: Uint8Array): Promise<PDFDocument> =>
  PDFDocument.load(bytes, { throwOnInvalidObject: true, updateMetadata: false });

async function copyInto(target: PDFDocument, source: PDFDocument): Promise<void> {
  for (const page of await target.copyPages(source, source.getPageIndices())) target.addPage(page);
}

/** Counts a PDF's pages, or says why they could not be added to another. */
export async function inspectPdf(
  bytes: Uint8Array,
): Promise<{ pages: number } | { problem: "encrypted" | "damaged" }> {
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

import { buffer } from "node:stream/consumers";
import type { Language } from "@car-auction/rules/vocabulary";
import PDFDocument from "pdfkit";
import { FONT_FILES, printable } from "./fonts";
import { INK, PAGE, type TextStyle } from "./style";

export interface PdfOptions {
  /** Shown by the viewer. It is not drawn: call `title` for that. */
  title: string;
  language: Language;
  /** One line at the foot of every page, beside its number. */
  footer?: string;
}

export interface Column {
  heading?: string;
  /** Its share of the width, against the other columns' shares. 1 by default. */
  share?: number;
  style?: TextStyle;
}

export interface Picture {
  /** JPEG or PNG. Scale it down first: the bytes go into the file as they are. */
  bytes: Buffer;
  caption?: string;
}

const GUTTER = 10;
const ROW_PADDING = 4;
const CAPTION: TextStyle = { size: 8, ink: "muted" };

/** Lays blocks down A4 pages, adding pages as they fill. Any text is safe to pass. */
export class PdfWriter {
  readonly left = PAGE.margin;
  readonly width: number;

  /** `doc` is for drawing that the blocks do not cover. Write its text with `textAt`. */
  constructor(readonly doc: PDFKit.PDFDocument) {
    this.width = doc.page.width - 2 * PAGE.margin;
  }

  title(text: string, subtitle?: string): void {
    this.paragraph(text, { size: 20, bold: true, ink: "primary" });
    if (subtitle) this.paragraph(subtitle, { size: 11, ink: "muted" });
    this.gap(4);
  }

  /** `keepWith` is the height of what follows, so that a heading never ends a page. */
  heading(text: string, keepWith = 48): void {
    this.gap(12);
    this.makeRoom(22 + keepWith);
    this.paragraph(text, { size: 13, bold: true, ink: "primary" });
  }

  paragraph(text: string, style: TextStyle = {}): void {
    this.makeRoom(this.heightOf(" ", this.width, style));
    this.textAt(text, this.left, this.doc.y, this.width, style);
    this.gap(4);
  }

  /** Labels beside their values. A fact with no value is left out. */
  facts(facts: [label: string, value: string | null | undefined][]): void {
    this.table(
      [{ style: { ink: "muted" } }, { share: 2 }],
      facts.flatMap(([label, value]) => (value ? [[label, value]] : [])),
    );
  }

  /** Headings repeat on each page. `total` is a last row in bold. */
  table(columns: Column[], rows: string[][], total?: string[]): void {
    const headings = columns.map((column) => column.heading ?? "");
    const drawHeadings = (): void => {
      if (headings.some(Boolean)) this.row(columns, headings, { ...CAPTION, bold: true });
    };
    this.makeRoom(this.rowHeight(columns, headings) + this.rowHeight(columns, rows[0] ?? []));
    drawHeadings();
    for (const cells of rows) {
      if (this.makeRoom(this.rowHeight(columns, cells))) drawHeadings();
      this.row(columns, cells);
    }
    if (total) {
      this.makeRoom(this.rowHeight(columns, total));
      this.row(columns, total, { bold: true });
    }
    this.gap(6);
  }

  /** A grid of 4:3 frames. Each picture is fitted whole into its frame. */
  pictures(pictures: Picture[], perRow = 3): void {
    const width = (this.width - GUTTER * (perRow - 1)) / perRow;
    const height = (width * 3) / 4;
    for (let start = 0; start < pictures.length; start += perRow) {
      const row = pictures.slice(start, start + perRow);
      const captionHeight = Math.max(
        ...row.map(({ caption = "" }) => this.heightOf(caption, width, CAPTION)),
      );
      this.makeRoom(height + ROW_PADDING + captionHeight);
      const top = this.doc.y;
      for (const [position, { bytes, caption }] of row.entries()) {
        const x = this.left + position * (width + GUTTER);
        this.doc.image(bytes, x, top, { fit: [width, height], align: "center", valign: "center" });
        if (caption) this.textAt(caption, x, top + height + ROW_PADDING, width, CAPTION);
      }
      this.doc.y = top + height + captionHeight + GUTTER;
    }
  }

  gap(points: number): void {
    this.doc.y += points;
  }

  /** Starts a new page unless a block this tall fits, or could never fit. True if it did. */
  makeRoom(height: number): boolean {
    const { doc } = this;
    const needed = height > doc.page.maxY() - PAGE.margin ? 4 * PAGE.textSize : height;
    if (doc.y + needed <= doc.page.maxY()) return false;
    doc.addPage();
    return true;
  }

  textAt(text: string, x: number, y: number, width: number, style: TextStyle = {}): void {
    this.styled(style).text(printable(text), x, y, {
      width,
      align: style.align,
      lineGap: PAGE.lineGap,
    });
  }

  heightOf(text: string, width: number, style: TextStyle = {}): number {
    return this.styled(style).heightOfString(printable(text), { width, lineGap: PAGE.lineGap });
  }

  private styled({ size = PAGE.textSize, bold, ink = "text" }: TextStyle): PDFKit.PDFDocument {
    return this.doc
      .font(bold ? "bold" : "regular")
      .fontSize(size)
      .fillColor(INK[ink]);
  }

  private layOut(columns: Column[], cells: string[], rowStyle: TextStyle = {}) {
    const shares = columns.reduce((sum, { share = 1 }) => sum + share, 0);
    const unit = (this.width - GUTTER * (columns.length - 1)) / shares;
    let nextX: number = this.left;
    return columns.map(({ share = 1, style: columnStyle }, position) => {
      const [x, width, text] = [nextX, unit * share, cells[position] ?? ""];
      const style = { ...columnStyle, ...rowStyle };
      nextX += width + GUTTER;
      return { x, width, text, style, height: this.heightOf(text, width, style) };
    });
  }

  private rowHeight(columns: Column[], cells: string[]): number {
    return Math.max(...this.layOut(columns, cells).map((cell) => cell.height)) + 2 * ROW_PADDING;
  }

  private row(columns: Column[], cells: string[], rowStyle?: TextStyle): void {
    const { doc } = this;
    const laidOut = this.layOut(columns, cells, rowStyle);
    const top = doc.y + ROW_PADDING;
    // A cell taller than a page runs on to the next, so it has to be drawn after its neighbours.
    const runsOn = (height: number): number => Number(top + height > doc.page.maxY());
    const page = doc.page;
    for (const cell of laidOut.toSorted((a, b) => runsOn(a.height) - runsOn(b.height))) {
      this.textAt(cell.text, cell.x, doc.page === page ? top : doc.y, cell.width, cell.style);
    }
    if (doc.page === page) doc.y = top + Math.max(...laidOut.map((cell) => cell.height));
    const bottom = doc.y + ROW_PADDING - PAGE.lineGap;
    doc
      .moveTo(this.left, bottom)
      .lineTo(this.left + this.width, bottom)
      .lineWidth(0.5)
      .stroke(INK.rule);
    doc.y = bottom;
  }
}

function drawFooters(pdf: PdfWriter, footer: string): void {
  const { doc, left, width } = pdf;
  const { count } = doc.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    doc.switchToPage(index);
    const y = doc.page.maxY() + PAGE.footer;
    // Text below the bottom margin would otherwise start another page.
    doc.page.margins.bottom = 0;
    pdf.textAt(footer.slice(0, 160), left, y, width - 50, CAPTION);
    pdf.textAt(`${index + 1} / ${count}`, left, y, width, { ...CAPTION, align: "right" });
  }
}

/** A whole PDF in the app's typeface, which covers Georgian, Cyrillic and Latin. */
export async function writePdf(
  { title, language, footer = "" }: PdfOptions,
  draw: (pdf: PdfWriter) => unknown,
): Promise<Buffer<ArrayBuffer>> {
  const { margin } = PAGE;
  const doc = new PDFDocument({
    size: "A4",
    margins: { top: margin, left: margin, right: margin, bottom: margin + PAGE.footer },
    bufferPages: true,
    displayTitle: true,
    lang: language,
    info: { Title: title },
  });
  for (const [name, file] of Object.entries(FONT_FILES)) doc.registerFont(name, file);
  const pdf = new PdfWriter(doc);
  await draw(pdf);
  drawFooters(pdf, footer);
  doc.end();
  return Buffer.from(await buffer(doc));
}

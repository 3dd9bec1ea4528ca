import { pipeline, type Readable } from "node:stream";
import { DecodeStream } from "encoding-sniffer";
import Papa from "papaparse";
import { HEADER_SEARCH_LINES, type HeaderTest, type RawRow } from "./layout";
import { FileError } from "./problem";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_ROW_LENGTH = 64 * 1024;
const MAX_REPAIRED_LENGTH = 4096;
const WEB_PAGE = /^\s*<(?:!doctype|\?xml|!--|html|head|body|meta|script|title|h1|div)/i;
const PAGE_START = /<(?:!doctype html|html[ >])/i;

interface Line {
  number: number;
  text: string;
  /** False for a last line with no line break after it. */
  isEnded: boolean;
}

interface Reading {
  cells: string[];
  hasOpenQuote: boolean;
  isClean: boolean;
}

async function* linesOf(bytes: Readable): AsyncGenerator<Line[]> {
  const decoded = pipeline(bytes, new DecodeStream({ defaultEncoding: "utf-8" }), () => {});
  let rest = "";
  let number = 0;
  for await (const chunk of decoded as AsyncIterable<string>) {
    if (number === 0 && WEB_PAGE.test(rest + chunk)) throw new FileError("TABLE_IS_WEB_PAGE");
    // A carriage return that ends the chunk waits for the line feed that may follow it.
    const texts = (rest + chunk).split(/\r*\n|\r(?!\r*$)/);
    rest = texts.pop() ?? "";
    yield texts.map((text) => ({ number: ++number, text, isEnded: true }));
    if (rest.length > MAX_ROW_LENGTH) throw new FileError("TABLE_UNREADABLE");
  }
  if (rest)
    yield [{ number: number + 1, text: rest.replace(/\r+$/, ""), isEnded: rest.endsWith("\r") }];
}

function cellReader(delimiter: string): (text: string) => Reading {
  const parser = new Papa.Parser({ delimiter, newline: "\r" });
  return (text) => {
    const { data, errors }: Papa.ParseResult<string[]> = parser.parse(text, 0, false);
    return {
      cells: data[0] ?? [],
      hasOpenQuote: errors.some(({ code }) => code === "MissingQuotes"),
      isClean: errors.length === 0,
    };
  };
}

/** Copart leaves inch marks unescaped. A quote ends a value only where another value can start. */
function strayQuoteEscaper(delimiter: string): (text: string) => string {
  const gap = `[${delimiter}]`;
  const quoted = new RegExp(`(?<=^|${gap})"(.*?)"(?=$|${gap}(?:"|[\\d.-]*(?:${gap}|$)))`, "g");
  return (text) => text.replace(quoted, (_, value: string) => `"${value.replaceAll('"', '""')}"`);
}

/** Reads line by line, so that a broken row can never swallow the rows after it. */
class RowAssembler {
  private readonly read: (text: string) => Reading;
  private readonly escapeStrayQuotes: (text: string) => string;
  /** The start of a row whose quoted cell runs over several lines. */
  private open: Line | null = null;
  /** Some programs leave out the empty cells that end a row. */
  private shortRows = 0;
  private rows = 0;

  constructor(
    delimiter: string,
    private readonly width: number,
  ) {
    this.read = cellReader(delimiter);
    this.escapeStrayQuotes = strayQuoteEscaper(delimiter);
  }

  add(line: Line): RawRow[] {
    if (!this.open) return this.start(line);
    const { number, text } = this.open;
    const joinedText = `${text}\n${line.text}`;
    const joined = this.read(joinedText);
    const startsAnotherRow = !this.fits(joined) && this.fits(this.read(line.text));
    if (startsAnotherRow || joinedText.length > MAX_ROW_LENGTH) {
      this.open = null;
      return [
        { line: number, cells: this.read(text).cells, isMalformed: true },
        ...this.start(line),
      ];
    }
    this.open = joined.hasOpenQuote ? { ...line, number, text: joinedText } : null;
    return this.open ? [] : [this.toRow({ ...line, number }, joined.cells)];
  }

  finish(): void {
    if (this.open) throw new FileError("TABLE_CUT_SHORT", { line: this.open.number });
  }

  private fits({ isClean, cells }: Reading): boolean {
    return isClean && cells.length === this.width;
  }

  private start(line: Line): RawRow[] {
    if (!line.text.trim()) return [];
    // A download that failed part-way can go on as the server's error page.
    if (PAGE_START.test(line.text)) throw new FileError("TABLE_CUT_SHORT", { line: line.number });
    let reading = this.read(line.text);
    if (!this.fits(reading) && line.text.length <= MAX_REPAIRED_LENGTH) {
      const repaired = this.read(this.escapeStrayQuotes(line.text));
      if (this.fits(repaired)) reading = repaired;
    }
    if (!reading.hasOpenQuote) return [this.toRow(line, reading.cells)];
    this.open = line;
    return [];
  }

  private toRow({ number, isEnded }: Line, cells: string[]): RawRow {
    if (cells.length < this.width) {
      const isCut = !isEnded && this.shortRows * 2 <= this.rows;
      if (isCut) throw new FileError("TABLE_CUT_SHORT", { line: number });
      this.shortRows++;
    }
    this.rows++;
    const isMalformed = cells.slice(this.width).some((extra) => extra.trim());
    return { line: number, cells, isMalformed };
  }
}

/** The header, then every row under it. The separator is the one that makes a line a header. */
export async function* csvRows(bytes: Readable, isHeader: HeaderTest): AsyncGenerator<RawRow> {
  let assembler: RowAssembler | undefined;
  for await (const lines of linesOf(bytes)) {
    for (const line of lines) {
      if (assembler) {
        for (const row of assembler.add(line)) yield row;
        continue;
      }
      if (line.number > HEADER_SEARCH_LINES) return;
      for (const delimiter of DELIMITERS) {
        const { cells } = cellReader(delimiter)(line.text);
        if (!isHeader(cells)) continue;
        assembler = new RowAssembler(delimiter, cells.findLastIndex((name) => name.trim()) + 1);
        yield { line: line.number, cells };
        break;
      }
    }
  }
  assembler?.finish();
}

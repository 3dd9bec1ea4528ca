// A table is stored as lines of JSON, each an array of rows in PostgreSQL's own text form. That
// form is exact for every type and, unlike COPY, travels over both databases' connections.
import { createReadStream, createWriteStream } from "node:fs";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";
import pg from "pg";

const ROWS_PER_LINE = 2000;

export async function dumpTable(
  connection: pg.PoolClient,
  table: string,
  path: string,
): Promise<number> {
  let rowCount = 0;
  async function* readLines(): AsyncGenerator<string> {
    const name = pg.escapeIdentifier(table);
    await connection.query(`DECLARE dump CURSOR FOR SELECT whole_row::text FROM ${name} whole_row`);
    for (;;) {
      const text = `FETCH ${ROWS_PER_LINE} FROM dump`;
      const { rows } = await connection.query({ text, rowMode: "array" });
      if (rows.length === 0) break;
      rowCount += rows.length;
      yield `${JSON.stringify(rows.flat())}\n`;
    }
    await connection.query("CLOSE dump");
  }
  await pipeline(
    readLines,
    createGzip({ level: constants.Z_BEST_SPEED }),
    createWriteStream(path, { flush: true }),
  );
  return rowCount;
}

export async function loadTable(
  connection: pg.PoolClient,
  table: string,
  path: string,
  onRows: (count: number) => void,
): Promise<void> {
  const name = `public.${pg.escapeIdentifier(table)}`;
  const { rows } = await connection.query<{ columns: string }>(
    `SELECT string_agg(quote_ident(attname), ', ') AS columns FROM pg_attribute
     WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = ''`,
    [name],
  );
  const columns = rows[0]?.columns;
  const input = createReadStream(path).pipe(createGunzip());
  for await (const line of createInterface({ input })) {
    const { rowCount } = await connection.query(
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
       SELECT ${columns} FROM unnest($1::text[]::${name}[])`,
      [JSON.parse(line)],
    );
    onRows(rowCount ?? 0);
  }
}

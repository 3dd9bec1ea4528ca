import { createHash } from "node:crypto";
import { filesOf } from "../outside/files";
import type { Context } from "../platform/context";

/** A digest of every table, sequence and stored file, to compare two installations by. */
export async function digestOf(ctx: Context) {
  const query = async (text: string) => (await ctx.connection.query(text)).rows;
  const digest: Record<string, unknown> = {};
  await query("SET TimeZone = UTC");
  for (const { tablename } of await query("SELECT * FROM pg_tables WHERE schemaname = 'public'")) {
    [digest[tablename]] = await query(
      `SELECT count(*)::int, md5(string_agg(md5(r::text), '' ORDER BY md5(r::text) COLLATE "C")) FROM "${tablename}" r`,
    );
  }
  for (const row of await query("SELECT * FROM pg_sequences WHERE schemaname = 'public'")) {
    digest[row.sequencename] = row.last_value;
  }
  for (const key of await filesOf(ctx).list()) {
    const bytes = (await filesOf(ctx).get(key)) ?? "";
    digest[key] = createHash("sha256").update(bytes).digest("hex");
  }
  return digest;
}

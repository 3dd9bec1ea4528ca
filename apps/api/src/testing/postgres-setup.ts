import { startPostgres } from "./programs";

/** Points every test server of a Vitest run at one PostgreSQL. */
export default async function setUp() {
  if (process.env.TEST_DATABASE_URL) return;
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}

import type { Context } from "../../platform/context";
import { type Crowd, FIRST_DEPOSIT } from "./crowd";

/** Compares the tables with what the crowd was told. Each query finds rows that must not exist. */
export async function auditBooks({ connection }: Context, { done, size }: Crowd) {
  const credited = done.topUps.reduce((sum, { amount }) => sum + amount, size * FIRST_DEPOSIT);
  const checks: Record<string, [string, unknown?]> = {
    "A bid was lost": [
      `SELECT told.* FROM json_to_recordset($1) told(id uuid, "maxAmount" int)
       WHERE NOT EXISTS (SELECT FROM bids WHERE id = told.id AND max_amount >= told."maxAmount")`,
      JSON.stringify(done.bids),
    ],
    "Top-ups were lost or doubled": [
      "SELECT sum(amount) FROM ledger_entries WHERE amount > 0 HAVING sum(amount) <> $1",
      credited,
    ],
    "A top-up was declared twice": ["SELECT id FROM transactions WHERE status = 'pending'"],
    "A payment was lost": [
      "SELECT unnest($1::uuid[]) EXCEPT SELECT id FROM invoices WHERE paid_amount = total",
      done.paidInvoiceIds,
    ],
    "Payments and invoices disagree": [
      `SELECT sum(amount) FROM ledger_entries WHERE amount < 0
       HAVING -coalesce(sum(amount), 0) <> (SELECT coalesce(sum(paid_amount), 0) FROM invoices)`,
    ],
    "Buying power was exceeded": [
      `SELECT user_id FROM deposits JOIN bids USING (user_id)
       WHERE status IN ('active_winning', 'outbid', 'counter_pending')
       GROUP BY user_id, balance HAVING sum(max_amount) > balance * 10`,
    ],
    "A balance differs from its ledger": [
      `SELECT user_id FROM deposits LEFT JOIN ledger_entries USING (user_id)
       GROUP BY user_id, balance HAVING balance <> coalesce(sum(amount), 0)`,
    ],
    "A win has other than one car and one invoice": [
      `SELECT lot_id FROM (SELECT unnest($1::text[]) lot_id UNION SELECT lot_id FROM bids WHERE status = 'won') wins
       LEFT JOIN cars USING (lot_id) LEFT JOIN invoices ON car_id = cars.id
       GROUP BY lot_id HAVING count(*) <> 1 OR count(invoices.id) <> 1`,
      done.wonLotIds,
    ],
  };
  const faults: string[] = [];
  for (const [fault, [text, ...values]] of Object.entries(checks)) {
    const { rows } = await connection.query(text, values);
    if (rows.length > 0) faults.push(`${fault}: ${JSON.stringify(rows.slice(0, 3))}`);
  }
  const idle = Object.entries(done).filter(([, acknowledged]) => acknowledged.length === 0);
  return [...faults, ...idle.map(([name]) => `The trial tried no ${name}`)];
}

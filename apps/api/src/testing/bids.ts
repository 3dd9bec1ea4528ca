import { depositBacking } from "@car-auction/rules/buying-power";
import { lowestAllowedBid } from "@car-auction/rules/lot";
import { eq } from "drizzle-orm";
import { findCarOfBid } from "../features/cars/service";
import type { LotRow } from "../features/lots/tables";
import { invoices } from "../features/wallet/tables";
import { readBuyingPower } from "../flows/buying-power/service";
import { recordResult } from "../flows/desk/results";
import { only } from "../platform/database/orm";
import { inTransaction } from "../platform/database/transaction";
import { found } from "../platform/errors";
import { addLot } from "./lots";
import { fundDeposit } from "./money";
import type { TestServer, TestUser } from "./server";

/** A new buyer with a confirmed deposit. */
export async function fundedBuyer(server: TestServer, deposit = 500): Promise<TestUser> {
  const buyer = await server.buyer();
  await fundDeposit(server.ctx, buyer.id, deposit);
  return buyer;
}

/** Bids and wins through the real flows. Tops up first only if the bid would not fit. */
export async function winLot(server: TestServer, buyer: TestUser, given?: LotRow, price?: number) {
  const lot = given ?? (await addLot(server.ctx));
  const amount = price ?? lowestAllowedBid(lot.currentBid);
  const { buyingPower } = await readBuyingPower(server.ctx, buyer.id);
  if (buyingPower < amount) {
    await fundDeposit(server.ctx, buyer.id, depositBacking(amount - buyingPower));
  }
  const bid = await buyer.api.bids.place({ lotId: lot.id, maxAmount: amount });
  await inTransaction(server.ctx, (tx) => recordResult(tx, lot.id, { outcome: "won", amount }));

  const car = found(await findCarOfBid(server.ctx, bid.id));
  const invoice = only(
    await server.ctx.db.select().from(invoices).where(eq(invoices.carId, car.id)),
  );
  return { lot, bid, car, invoice };
}

import { locationEvents } from "@car-auction/api/features/cars/tables";
import { lots } from "@car-auction/api/features/lots/tables";
import { fundDeposit } from "@car-auction/api/testing/money";
import type { TestServer } from "@car-auction/api/testing/server";

export const DEMO_BUYER = "buyer@example.test";

export type Records = Awaited<ReturnType<typeof findRecords>>;

/** The demo buyer's records, plus a closed claim and enough deposit to pay an invoice from. */
export async function findRecords(server: TestServer) {
  const { id, api, name, email } = await server.buyer({ email: DEMO_BUYER });
  const [closedClaim, claim] = (await api.claims.list({})).items;
  const { messages } = await api.claims.get({ id: claim.id });
  const reason = "The vessel is on time.";
  await (await server.staff()).api.staff.claims.reject({ id: closedClaim.id, reason });
  await fundDeposit(server.ctx, id, 12_000);

  const watched = (await api.watchlist.list({})).items;
  const quotes = (await api.calculator.saved({})).items;
  const { make, model, trim, city } = lots;
  const names = await server.ctx.db.selectDistinct({ make, model, trim, city }).from(lots);
  const [lot] = watched.map((item) => item.lot).filter(({ status }) => status === "listed");

  return {
    lotId: lot.id,
    vin: lot.vin,
    carId: claim.carId,
    claimId: claim.id,
    closedClaimId: closedClaim.id,
    invoiceId: (await api.wallet.invoices({})).items[0].id,
    reportId: (await api.reports.list({})).items.filter(({ status }) => status === "ready")[0].id,
    watchedIds: watched.slice(0, 3).map(({ lotId }) => lotId),
    quoteIds: quotes.slice(0, 3).map((quote) => quote.id),
    /** Names, and what people typed: no translation can reach these. */
    quoted: [
      ...new Set(names.flatMap(Object.values)),
      ...[name, email, reason, claim.description, closedClaim.description],
      ...["Sample Agent LLC", "Sample Bank", "Sample provider", "Sample bill of lading"],
      ...(
        await server.ctx.db.selectDistinct({ place: locationEvents.place }).from(locationEvents)
      ).map(({ place }) => place),
      ...messages.map(({ text }) => text),
      ...watched.map(({ note }) => note),
      ...quotes.map((quote) => quote.name),
    ].filter(Boolean),
  };
}

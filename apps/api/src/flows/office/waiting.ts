import { WORK_QUEUES, type WorkQueue } from "@car-auction/contract/office";
import { countDeskWaiting } from "../../features/bids/service";
import { countRatesWaiting } from "../../features/calculator/service";
import { countClaimsWaiting } from "../../features/claims/service";
import { countImportsWaiting } from "../../features/imports/service";
import { countReportsWaiting } from "../../features/reports/service";
import {
  countOverdueInvoicesWaiting,
  countPaymentsWaiting,
  countUnbilledShippingWaiting,
} from "../../features/wallet/service";
import type { Context } from "../../platform/context";

export async function listWaiting(
  ctx: Context,
): Promise<{ queue: WorkQueue; count: number; oldestAt: string | null }[]> {
  const waiting = {
    ...(await countDeskWaiting(ctx)),
    payments: await countPaymentsWaiting(ctx),
    rates: await countRatesWaiting(ctx),
    imports: await countImportsWaiting(ctx),
    reports: await countReportsWaiting(ctx),
    claims: await countClaimsWaiting(ctx),
    noShipping: await countUnbilledShippingWaiting(ctx),
    overdue: await countOverdueInvoicesWaiting(ctx),
  };
  return WORK_QUEUES.filter((queue) => waiting[queue].count > 0).map((queue) => ({
    queue,
    count: waiting[queue].count,
    oldestAt: waiting[queue].oldestAt?.toISOString() ?? null,
  }));
}

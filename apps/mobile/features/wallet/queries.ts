import type { Invoice, InvoiceDetail } from "@car-auction/contract/money";
import type { Wallet } from "@car-auction/contract/wallet";
import { MINUTE } from "@car-auction/rules/time";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

/** The link to a PDF lasts ten minutes at the least. */
const keepLinksFresh = { refetchInterval: 5 * MINUTE };

export function useWallet(): UseQueryResult<Wallet> {
  return useQuery(api.wallet.get.queryOptions(keepOffline));
}

/** Its payments and PDF link are missing while only the wallet's copy is at hand. */
export type KnownInvoice = Invoice & Partial<InvoiceDetail>;

type InvoiceQuery = Pick<UseQueryResult, "error" | "isFetching" | "dataUpdatedAt" | "refetch"> & {
  data: KnownInvoice | undefined;
};

/** Falls back on the wallet's list, so that an invoice never opened before still reads offline. */
export function useInvoice(id: string): InvoiceQuery {
  const wallet = useWallet();
  const own = useQuery(
    api.wallet.invoice.queryOptions({ input: { id }, ...keepOffline, ...keepLinksFresh }),
  );
  const listed = wallet.data?.invoices.find((invoice) => invoice.id === id);
  const { error, isFetching, refetch } = own;
  const { dataUpdatedAt } = own.data ? own : wallet;
  return { data: own.data ?? listed, dataUpdatedAt, error, isFetching, refetch };
}

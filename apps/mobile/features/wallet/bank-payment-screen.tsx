import { useAction, useT } from "@car-auction/client";
import { isUnpaid, remainderOf } from "@car-auction/rules/invoice";
import { Loaded, Notice, Screen, toast } from "@car-auction/ui";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { useInvoice } from "./queries";
import { TransferForm } from "./transfer-form";

export function BankPaymentScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoice(id);
  const pay = useAction(api.wallet.payByBank, {
    onSuccess() {
      toast(t("wallet.transfer.sent"));
      router.dismissTo(`/invoices/${id}`);
    },
  });
  return (
    <Screen
      back={`/invoices/${id}`}
      title={t("wallet.pay.byBank")}
      subtitle={query.data && t("wallet.invoice.title", query.data)}
    >
      <Loaded query={query}>
        {(invoice) =>
          isUnpaid(invoice) ? (
            <TransferForm
              initialAmount={String(remainderOf(invoice))}
              reference={invoice.number}
              hintFor={() => t("wallet.pay.partHint", { left: remainderOf(invoice) })}
              action={pay}
              onSubmit={(transfer) => pay.mutate({ id, ...transfer })}
            />
          ) : (
            <Notice text={t("errors.INVOICE_CLOSED")} />
          )
        }
      </Loaded>
    </Screen>
  );
}

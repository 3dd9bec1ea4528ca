import { useLocale, useOnline } from "@car-auction/client";
import type { Transaction, TransactionType } from "@car-auction/contract/money";
import { transactionBadge, transactionKind } from "@car-auction/locales/money-wording";
import { Badge, Button, Card, cn, Icon, type IconName, Text } from "@car-auction/ui";
import { useOpenMedia } from "@car-auction/ui/evidence";
import type { ReactNode } from "react";
import { View } from "react-native";
import { mediaLinks } from "@/features/media/links";

const ICONS: Record<TransactionType, IconName> = {
  topup: "arrow-down-outline",
  invoice_payment: "receipt-outline",
  refund: "arrow-undo-outline",
  adjustment: "swap-vertical-outline",
};

interface TransactionCardProps {
  transaction: Transaction;
  /** On the invoice's own screen, where a link to it would lead nowhere. */
  onInvoice?: boolean;
}

export function TransactionCard({ transaction, onInvoice }: TransactionCardProps): ReactNode {
  const { t, format } = useLocale();
  const online = useOnline();
  const openMedia = useOpenMedia(mediaLinks);
  const { type, method, status, amount, requestedAmount, entry, reason, receiptUrl } = transaction;
  const invoiceId = onInvoice ? null : transaction.invoiceId;
  // A sign means that the deposit moved by this amount. A bank payment goes past the deposit.
  const surplus = type === "invoice_payment" && method === "bank" ? entry?.amount : undefined;
  const change = surplus ? undefined : entry?.amount;
  const notes = [
    requestedAmount !== null &&
      requestedAmount !== amount &&
      t("wallet.history.declared", { amount: requestedAmount }),
    surplus && t("wallet.history.surplus", { amount: surplus }),
    reason && t("wallet.history.reason", { reason }),
    entry && t("wallet.history.balanceAfter", { amount: entry.balanceAfter }),
  ].filter(Boolean);

  return (
    <Card className="flex-row">
      <View className="h-[40px] w-[40px] items-center justify-center rounded-full bg-tint">
        <Icon name={ICONS[type]} />
      </View>
      <View className="flex-1 gap-1">
        <View accessible className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="strong" className="shrink">
              {transactionKind(t, transaction)}
            </Text>
            <Text
              variant="strong"
              className={cn(
                (change ?? 0) > 0 && "text-success",
                status === "rejected" && "text-muted line-through",
              )}
            >
              {change ? format.signedUsd(change) : format.usd(amount)}
            </Text>
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="caption" className="shrink">
              {format.dateTime(transaction.decidedAt ?? transaction.createdAt)}
            </Text>
            <Badge {...transactionBadge(t, transaction)} />
          </View>
          {notes.length > 0 && <Text variant="muted">{notes.join("\n")}</Text>}
        </View>
        {(invoiceId || receiptUrl) && (
          <View className="flex-row flex-wrap gap-2 pt-1">
            {invoiceId && (
              <Button
                small
                variant="secondary"
                href={`/invoices/${invoiceId}`}
                label={t("wallet.invoice.title", { number: transaction.reference })}
              />
            )}
            {receiptUrl && (
              <Button
                small
                variant="secondary"
                icon="attach-outline"
                label={t("wallet.history.receipt")}
                disabled={!online}
                onPress={() => openMedia(receiptUrl)}
              />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}

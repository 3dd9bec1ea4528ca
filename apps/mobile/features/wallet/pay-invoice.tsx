import { useAction, useLocale, useOnline } from "@car-auction/client";
import type { Invoice, Money } from "@car-auction/contract/money";
import { buyingPowerOf, depositBacking, shownBuyingPower } from "@car-auction/rules/buying-power";
import { uncoveredAfter } from "@car-auction/rules/deposit";
import { remainderOf } from "@car-auction/rules/invoice";
import { Button, ConfirmSheet, Fact, Notice, OfflineNotice, Text, toast } from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { api } from "@/lib/api";
import { useWallet } from "./queries";

interface PaySheetProps {
  invoice: Invoice;
  money: Money;
  onClose(): void;
}

function PayFromDepositSheet({ invoice, money, onClose }: PaySheetProps): ReactNode {
  const { t, format } = useLocale();
  const pay = useAction(api.wallet.payFromDeposit, {
    refresh: ["buyingPower", "cars"],
    onSuccess() {
      toast(t("wallet.pay.done"));
      onClose();
    },
  });
  const amount = remainderOf(invoice);
  const depositAfter = money.balance - amount;
  const uncovered = uncoveredAfter(money, amount);
  return (
    <ConfirmSheet
      open
      title={t("wallet.pay.fromDeposit")}
      confirmLabel={t("wallet.pay.confirm", { amount })}
      action={pay}
      onConfirm={() => pay.mutate({ id: invoice.id, amount })}
      onClose={onClose}
    >
      {uncovered > 0 && (
        <Notice
          tone="warning"
          text={t("wallet.pay.uncovered", { uncovered, topUp: depositBacking(uncovered) })}
        />
      )}
      <Fact strong label={invoice.carName} value={format.usd(amount)} />
      <Fact label={t("wallet.pay.depositAfter")} value={format.usd(depositAfter)} />
      <Fact
        label={t("wallet.pay.powerAfter")}
        value={format.usd(shownBuyingPower(buyingPowerOf(depositAfter, money.held)))}
      />
    </ConfirmSheet>
  );
}

/** The ways to pay an unpaid invoice. The deposit is offered only while it covers all of it. */
export function PayInvoice({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useLocale();
  const online = useOnline();
  const money = useWallet().data;
  const [confirming, setConfirming] = useState(false);
  const missing = remainderOf(invoice) - (money?.balance ?? 0);
  const covered = money !== undefined && missing <= 0;
  return (
    <>
      <OfflineNotice />
      {covered && (
        <Button
          icon="wallet-outline"
          label={t("wallet.pay.fromDeposit")}
          disabled={!online}
          onPress={() => setConfirming(true)}
        />
      )}
      <Button
        variant={covered ? "secondary" : "primary"}
        icon="business-outline"
        label={t("wallet.pay.byBank")}
        href={`/invoices/${invoice.id}/transfer`}
      />
      {money && !covered && (
        <Text variant="muted" className="text-center">
          {t("wallet.pay.short", { balance: money.balance, missing })}
        </Text>
      )}
      {covered && confirming && (
        <PayFromDepositSheet invoice={invoice} money={money} onClose={() => setConfirming(false)} />
      )}
    </>
  );
}

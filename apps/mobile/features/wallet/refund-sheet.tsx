import { useAction, useLocale } from "@car-auction/client";
import type { Money } from "@car-auction/contract/money";
import { depositBacking } from "@car-auction/rules/buying-power";
import { Chip, ConfirmSheet, Fact, FormField, Notice, toast } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { useAmountForm } from "./amount-form";

export function RefundSheet({ money, onClose }: { money: Money; onClose(): void }): ReactNode {
  const { t, format } = useLocale();
  const { control, handleSubmit, setValue } = useAmountForm("");
  const request = useAction(api.wallet.requestRefund, {
    onSuccess() {
      toast(t("wallet.refund.sent"));
      onClose();
    },
  });
  const { refundable } = money;
  const commitments = [
    { label: t("wallet.refund.backsBids"), amount: depositBacking(money.held) },
    { label: t("wallet.owed"), amount: money.owed },
    { label: t("wallet.pendingRefunds"), amount: money.pendingRefunds },
  ].filter(({ amount }) => amount > 0);

  return (
    <ConfirmSheet
      open
      title={t("wallet.refund.title")}
      confirmLabel={t("wallet.refund.submit")}
      disabled={refundable === 0}
      action={request}
      onConfirm={handleSubmit((values) => request.mutate(values))}
      onClose={onClose}
    >
      <View className="gap-1">
        <Fact label={t("wallet.deposit")} value={format.usd(money.balance)} />
        {commitments.map(({ label, amount }) => (
          <Fact key={label} label={label} value={format.usd(-amount)} />
        ))}
        <Fact strong label={t("wallet.refund.available")} value={format.usd(refundable)} />
      </View>
      {refundable === 0 ? (
        <Notice text={t("wallet.refund.nothing")} />
      ) : (
        <>
          <FormField
            control={control}
            name="amount"
            inputMode="numeric"
            label={t("wallet.amount")}
            hint={t("wallet.refund.hint")}
          />
          <View className="flex-row">
            <Chip
              label={t("wallet.refund.everything", { amount: refundable })}
              onPress={() => setValue("amount", String(refundable), { shouldValidate: true })}
            />
          </View>
        </>
      )}
    </ConfirmSheet>
  );
}

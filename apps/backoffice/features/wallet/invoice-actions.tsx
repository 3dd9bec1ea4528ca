import { useAction, useT } from "@car-auction/client";
import type { StaffInvoice } from "@car-auction/contract/wallet-staff";
import { uncoveredAfter } from "@car-auction/rules/deposit";
import { isUnpaid, remainderOf } from "@car-auction/rules/invoice";
import { Button, ConfirmSheet, Loaded, Notice, Text } from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { useHasRole } from "@/lib/roles";
import { CorrectionSheet, ReasonSheet, StatementSheet } from "./form-sheets";
import { AddLineSheet } from "./line-sheets";
import { useBuyerMoney } from "./queries";
import { useSaved } from "./saved";

interface StepProps {
  invoice: StaffInvoice;
  title: string;
  onClose(): void;
}

function RecordPayment({ invoice, ...sheet }: StepProps): ReactNode {
  const record = useAction(api.staff.wallet.recordPayment, useSaved(sheet.onClose));
  const hint = useT()("staff.wallet.invoice.recordPaymentHint", { left: remainderOf(invoice) });
  return (
    <StatementSheet
      {...sheet}
      action={record}
      onSubmit={(line) => record.mutate({ id: invoice.id, ...line })}
    >
      <Text variant="muted">{hint}</Text>
    </StatementSheet>
  );
}

function Charge({ invoice, ...sheet }: StepProps): ReactNode {
  const t = useT();
  const money = useBuyerMoney(invoice.userId);
  const charge = useAction(api.staff.wallet.charge, useSaved(sheet.onClose));
  const amount = Math.min(remainderOf(invoice), money.data?.balance ?? 0);
  const uncovered = money.data ? uncoveredAfter(money.data, amount) : 0;
  return (
    <ConfirmSheet
      {...sheet}
      open
      danger
      confirmLabel={sheet.title}
      disabled={amount === 0}
      action={charge}
      onConfirm={() => charge.mutate({ id: invoice.id })}
    >
      <Loaded query={money}>
        {({ balance }) => (
          <Text>
            {balance > 0
              ? t("staff.wallet.invoice.chargeHint", { amount, balance })
              : t("errors.DEPOSIT_EMPTY")}
          </Text>
        )}
      </Loaded>
      {uncovered > 0 && (
        <Notice
          tone="warning"
          text={t("staff.wallet.invoice.chargeUncovers", { amount: uncovered })}
        />
      )}
    </ConfirmSheet>
  );
}

function Discount({ invoice, ...sheet }: StepProps): ReactNode {
  const discount = useAction(api.staff.wallet.discount, useSaved(sheet.onClose));
  return (
    <CorrectionSheet
      {...sheet}
      action={discount}
      onSubmit={(values) => discount.mutate({ id: invoice.id, ...values })}
    />
  );
}

function Cancel({ invoice, ...sheet }: StepProps): ReactNode {
  const cancel = useAction(api.staff.wallet.cancelInvoice, useSaved(sheet.onClose));
  return (
    <ReasonSheet
      {...sheet}
      action={cancel}
      onSubmit={({ reason }) => cancel.mutate({ id: invoice.id, reason })}
    >
      <Text variant="muted">{useT()("staff.wallet.invoice.cancelHint")}</Text>
    </ReasonSheet>
  );
}

function AddLine({ invoice, onClose }: StepProps): ReactNode {
  return <AddLineSheet id={invoice.id} onClose={onClose} />;
}

const STEPS = {
  recordPayment: RecordPayment,
  addLine: AddLine,
  discount: Discount,
  charge: Charge,
  cancel: Cancel,
};
type Step = keyof typeof STEPS;

export function InvoiceActions({ invoice }: { invoice: StaffInvoice }): ReactNode {
  const t = useT();
  const isFinance = useHasRole("finance");
  const [step, setStep] = useState<Step>();
  const OpenStep = step && STEPS[step];
  const offered: [Step, boolean][] = [
    ["recordPayment", isFinance && isUnpaid(invoice)],
    ["addLine", isUnpaid(invoice)],
    ["discount", isFinance && isUnpaid(invoice)],
    ["charge", isFinance && invoice.status === "overdue"],
    ["cancel", isFinance && !invoice.forPurchase && invoice.status !== "void"],
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {offered.map(
        ([name, available]) =>
          available && (
            <Button
              key={name}
              small
              variant={name === "charge" || name === "cancel" ? "danger" : "secondary"}
              label={t(`staff.wallet.invoice.${name}`)}
              onPress={() => setStep(name)}
            />
          ),
      )}
      {OpenStep && (
        <OpenStep
          invoice={invoice}
          title={t(`staff.wallet.invoice.${step}`)}
          onClose={() => setStep(undefined)}
        />
      )}
    </View>
  );
}

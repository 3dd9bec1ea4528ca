import { useT } from "@car-auction/client";
import { typedAmount } from "@car-auction/contract/amount-field";
import { positiveDollars } from "@car-auction/contract/base";
import {
  reasonSchema,
  type StatementLine,
  statementLineSchema,
} from "@car-auction/contract/wallet-staff";
import { amountOrNull } from "@car-auction/rules/amount";
import { ConfirmSheet, FormField } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ComponentProps, ReactNode } from "react";
import { useForm } from "react-hook-form";

export const typedDollars = typedAmount.pipe(positiveDollars);

const statementForm = statementLineSchema.extend({ amount: typedDollars });
const correctionForm = reasonSchema.extend({ amount: typedDollars });

/** These sheets are open while mounted, so that each opening starts with a fresh form. */
interface FormSheetProps<Values>
  extends Pick<
    ComponentProps<typeof ConfirmSheet>,
    "title" | "action" | "onClose" | "children" | "disabled"
  > {
  onSubmit(values: Values): void;
}

interface StatementSheetProps extends FormSheetProps<StatementLine> {
  /** What the buyer entered, if they did. */
  declared?: number;
  outgoing?: boolean;
}

export function StatementSheet({
  declared,
  outgoing,
  onSubmit,
  children,
  ...sheet
}: StatementSheetProps): ReactNode {
  const t = useT();
  const { control, handleSubmit, watch } = useForm({
    resolver: zodResolver(statementForm),
    defaultValues: { amount: String(declared ?? ""), bankReference: "" },
  });
  const differs = declared !== undefined && amountOrNull(watch("amount")) !== declared;
  const submit = handleSubmit((line) => onSubmit(line));
  return (
    <ConfirmSheet {...sheet} open confirmLabel={t("common.confirm")} onConfirm={submit}>
      {children}
      <FormField
        control={control}
        name="amount"
        inputMode="numeric"
        label={t(outgoing ? "staff.wallet.sent" : "staff.wallet.arrived")}
        hint={differs ? t("staff.wallet.differs", { amount: declared }) : undefined}
      />
      <FormField
        control={control}
        name="bankReference"
        autoComplete="off"
        label={t("staff.wallet.bankReference")}
        hint={t("staff.wallet.bankReferenceHint")}
      />
    </ConfirmSheet>
  );
}

export function ReasonSheet({
  onSubmit,
  children,
  ...sheet
}: FormSheetProps<{ reason: string }>): ReactNode {
  const t = useT();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: "" },
  });
  const submit = handleSubmit((values) => onSubmit(values));
  return (
    <ConfirmSheet {...sheet} open danger confirmLabel={sheet.title} onConfirm={submit}>
      {children}
      <FormField control={control} name="reason" multiline label={t("staff.wallet.reason")} />
    </ConfirmSheet>
  );
}

/** An amount with its reason. */
export function CorrectionSheet({
  onSubmit,
  children,
  ...sheet
}: FormSheetProps<{ amount: number; reason: string }>): ReactNode {
  const t = useT();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(correctionForm),
    defaultValues: { amount: "", reason: "" },
  });
  const submit = handleSubmit((values) => onSubmit(values));
  return (
    <ConfirmSheet {...sheet} open confirmLabel={t("common.confirm")} onConfirm={submit}>
      {children}
      <FormField control={control} name="amount" inputMode="numeric" label={t("wallet.amount")} />
      <FormField control={control} name="reason" multiline label={t("staff.wallet.reason")} />
    </ConfirmSheet>
  );
}

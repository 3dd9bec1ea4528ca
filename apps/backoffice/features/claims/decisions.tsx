import { useAction, useT } from "@car-auction/client";
import { messageText, optionalTypedAmount } from "@car-auction/contract/claim";
import { resolutionSchema, type StaffClaim } from "@car-auction/contract/claims-staff";
import { amountOrNull } from "@car-auction/rules/amount";
import { ActionError, Button, ConfirmSheet, FormField, Notice } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { api } from "@/lib/api";
import { useHasRole } from "@/lib/roles";

const resolutionForm = resolutionSchema.extend({ credit: optionalTypedAmount });
const rejectionForm = z.object({ reason: messageText });

function Resolve({ claim }: { claim: StaffClaim }): ReactNode {
  const t = useT();
  const isFinance = useHasRole("finance");
  const [open, setOpen] = useState(false);
  const { control, handleSubmit, watch } = useForm({
    resolver: zodResolver(resolutionForm),
    defaultValues: { text: "", credit: "" },
  });
  const resolve = useAction(api.staff.claims.resolve, { onSuccess: () => setOpen(false) });
  const amount = amountOrNull(watch("credit"));
  const noCredit = claim.credit
    ? t("errors.CLAIM_ALREADY_CREDITED", { amount: claim.credit })
    : !isFinance && t("staff.claims.creditNeedsFinance");
  const label = t("staff.claims.resolve");
  return (
    <>
      <Button small label={label} onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        title={`${label}: ${claim.number}`}
        confirmLabel={amount ? t("staff.claims.resolveAndCredit", { amount }) : label}
        action={resolve}
        onConfirm={handleSubmit((resolution) => resolve.mutate({ id: claim.id, ...resolution }))}
        onClose={() => setOpen(false)}
      >
        <FormField multiline control={control} name="text" label={t("staff.claims.resolution")} />
        {noCredit ? (
          <Notice text={noCredit} />
        ) : (
          <FormField
            control={control}
            name="credit"
            inputMode="numeric"
            label={t("staff.claims.credit")}
            hint={t("staff.claims.creditHint")}
          />
        )}
        {amount && claim.amount && amount > claim.amount ? (
          <Notice tone="warning" text={t("staff.claims.aboveClaimed", { amount: claim.amount })} />
        ) : null}
      </ConfirmSheet>
    </>
  );
}

function Reject({ claim }: { claim: StaffClaim }): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rejectionForm),
    defaultValues: { reason: "" },
  });
  const reject = useAction(api.staff.claims.reject, { onSuccess: () => setOpen(false) });
  const label = t("staff.claims.reject");
  return (
    <>
      <Button small variant="danger" label={label} onPress={() => setOpen(true)} />
      <ConfirmSheet
        danger
        open={open}
        title={`${label}: ${claim.number}`}
        confirmLabel={label}
        action={reject}
        onConfirm={handleSubmit(({ reason }) => reject.mutate({ id: claim.id, reason }))}
        onClose={() => setOpen(false)}
      >
        <FormField multiline control={control} name="reason" label={t("staff.claims.reason")} />
      </ConfirmSheet>
    </>
  );
}

export function Decisions({ claim }: { claim: StaffClaim }): ReactNode {
  const t = useT();
  const review = useAction(api.staff.claims.review);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {claim.status === "open" && (
          <Button
            small
            variant="secondary"
            label={t("staff.claims.review")}
            busy={review.isPending}
            onPress={() => review.mutate({ id: claim.id })}
          />
        )}
        <Resolve claim={claim} />
        <Reject claim={claim} />
      </View>
      <ActionError action={review} />
    </>
  );
}

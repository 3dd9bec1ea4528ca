import { useAction, useNow, useT } from "@car-auction/client";
import { type Claim, messageText } from "@car-auction/contract/claim";
import { toMillis } from "@car-auction/rules/time";
import { Button, ConfirmSheet, FormField, Notice } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { api } from "@/lib/api";

const reasonSchema = z.object({ text: messageText });

/** Ends a closed claim's thread: the offer to reopen it, while there is one. */
export function Reopen({ claim: { id, reopenUntil } }: { claim: Claim }): ReactNode {
  const t = useT();
  const now = useNow();
  const [open, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { text: "" },
  });
  const reopen = useAction(api.claims.reopen, { onSuccess: () => setOpen(false) });

  if (!reopenUntil || toMillis(reopenUntil) < toMillis(now)) {
    return <Notice icon="lock-closed-outline" text={t("claims.reopen.final")} />;
  }
  const label = t("claims.reopen.action");
  return (
    <Notice text={t("claims.reopen.until", { at: reopenUntil })}>
      <Button small variant="raised" label={label} onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        title={label}
        confirmLabel={t("common.confirm")}
        action={reopen}
        onConfirm={handleSubmit(({ text }) => reopen.mutate({ id, text }))}
        onClose={() => setOpen(false)}
      >
        <FormField multiline control={control} name="text" label={t("claims.reopen.reason")} />
      </ConfirmSheet>
    </Notice>
  );
}

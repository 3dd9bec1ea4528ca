import { useAction, useT } from "@car-auction/client";
import { FAILURE_REASONS } from "@car-auction/contract/report";
import { failureInput } from "@car-auction/contract/reports-staff";
import { LANGUAGE_NAMES } from "@car-auction/locales";
import type { Language } from "@car-auction/rules/vocabulary";
import { Button, ConfirmSheet, FormField, Segments, toast } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { api } from "@/lib/api";

export function FailOrder({ id, language }: { id: string; language: Language }): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(failureInput),
    defaultValues: { reason: "vin_unknown", note: "" },
  });
  const reason = useController({ control, name: "reason" }).field;
  const fail = useAction(api.staff.reports.fail, {
    onSuccess() {
      setOpen(false);
      toast(t("staff.reports.fail.done"));
    },
  });
  return (
    <>
      <Button
        variant="danger"
        label={t("staff.reports.fail.title")}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        danger
        open={open}
        title={t("staff.reports.fail.title")}
        confirmLabel={t("common.confirm")}
        action={fail}
        onConfirm={handleSubmit((failure) => fail.mutate({ id, ...failure }))}
        onClose={() => setOpen(false)}
      >
        <Segments
          label={t("staff.common.reason")}
          value={reason.value}
          onChange={reason.onChange}
          options={FAILURE_REASONS.map((value) => ({
            value,
            label: t(`staff.reports.fail.reasons.${value}`),
          }))}
        />
        <FormField
          multiline
          control={control}
          name="note"
          label={t("staff.reports.fail.note")}
          hint={t("staff.reports.fail.noteHint", { language: LANGUAGE_NAMES[language] })}
        />
      </ConfirmSheet>
    </>
  );
}

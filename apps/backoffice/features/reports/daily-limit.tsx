import { useAction, useOnline, useT } from "@car-auction/client";
import { ActionError, Button, Card, FormField, Loaded, toast } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { api } from "@/lib/api";
import { limitForm } from "./forms";

function LimitForm({ saved }: { saved: number }): ReactNode {
  const t = useT();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(limitForm),
    values: { dailyLimit: String(saved) },
  });
  const save = useAction(api.staff.reports.saveSettings, {
    onSuccess: () => toast(t("common.saved")),
  });
  const submit = handleSubmit((settings) => save.mutate(settings));
  return (
    <Card className="max-w-column">
      <FormField
        control={control}
        name="dailyLimit"
        inputMode="numeric"
        label={t("staff.reports.limit.label")}
        hint={t("staff.reports.limit.hint")}
        onSubmitEditing={submit}
      />
      <ActionError action={save} />
      <Button
        small
        variant="secondary"
        className="self-start"
        label={t("common.save")}
        busy={save.isPending}
        disabled={!useOnline()}
        onPress={submit}
      />
    </Card>
  );
}

export function DailyLimit(): ReactNode {
  const settings = useQuery(api.staff.reports.settings.queryOptions());
  return <Loaded query={settings}>{({ dailyLimit }) => <LimitForm saved={dailyLimit} />}</Loaded>;
}

import { useAction, useOnline, useT } from "@car-auction/client";
import { type BankDetails, bankDetailsEntrySchema } from "@car-auction/contract/settings";
import {
  ActionError,
  Button,
  Card,
  FormField,
  Notice,
  OfflineNotice,
  Text,
  toast,
} from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { api } from "@/lib/api";
import { useHasRole } from "@/lib/roles";

const EMPTY = { beneficiary: "", taxId: "", address: "", bankName: "", swift: "", iban: "" };

export function BankForm({ bank }: { bank: BankDetails | null }): ReactNode {
  const t = useT();
  const online = useOnline();
  const isFinance = useHasRole("finance");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bankDetailsEntrySchema),
    values: bank ?? EMPTY,
    resetOptions: { keepDirtyValues: true },
  });
  const save = useAction(api.staff.settings.setBank, { onSuccess: () => toast(t("common.saved")) });
  const submit = handleSubmit((details) => save.mutate(details));
  return (
    <Card>
      <Text variant="muted">{t("staff.settings.bankHint")}</Text>
      {!bank && <Notice tone="warning" text={t("staff.settings.bankMissing")} />}
      {bank?.isSample && <Notice tone="warning" text={t("wallet.bank.sample")} />}
      <View className="flex-row flex-wrap gap-3">
        {bankDetailsEntrySchema.keyof().options.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            className="grow basis-72"
            editable={isFinance}
            label={t(name === "address" ? "staff.settings.address" : `wallet.bank.${name}`)}
          />
        ))}
      </View>
      <ActionError action={save} />
      <OfflineNotice />
      {isFinance ? (
        <Button
          className="self-start"
          label={t("common.save")}
          busy={save.isPending}
          disabled={!online}
          onPress={() => submit()}
        />
      ) : (
        <Notice text={t("staff.settings.financeOnly")} />
      )}
    </Card>
  );
}

import { useAction, useT } from "@car-auction/client";
import { quoteName } from "@car-auction/contract/calculator";
import type { Lot } from "@car-auction/contract/lot";
import { lotName } from "@car-auction/rules/lot";
import { Button, ConfirmSheet, FormField, toast } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { api } from "@/lib/api";
import { serverUrl } from "@/lib/origin";
import { shareText } from "@/lib/share";
import { quoteAsText, quotePath } from "./sharing";
import type { Calculation } from "./use-calculation";
import { describeShipment } from "./wording";

const nameForm = z.object({ name: quoteName });

interface QuoteActionsProps {
  calculation: Calculation;
  lot: Lot | undefined;
}

export function QuoteActions({ calculation, lot }: QuoteActionsProps): ReactNode {
  const t = useT();
  const [naming, setNaming] = useState(false);
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(nameForm) });
  const save = useAction(api.calculator.save, {
    onSuccess() {
      setNaming(false);
      toast(t("calculator.saved.done"), {
        action: {
          label: t("calculator.saved.view"),
          onPress: () => router.navigate("/calculator/saved"),
        },
      });
    },
  });
  const { car, bid, quote } = calculation;
  if (bid === null || quote.missing) return null;

  const lotId = lot?.id ?? null;
  const link = serverUrl(quotePath({ car, bid, lotId }));
  const title = lot ? lotName(lot) : null;
  const submit = handleSubmit(({ name }) => save.mutate({ name, lotId, bid, car }));
  const askName = (): void => {
    reset({ name: title ?? describeShipment(t, car) });
    setNaming(true);
  };

  return (
    <View className="gap-2">
      <Button
        variant="secondary"
        icon="bookmark-outline"
        label={t("calculator.saved.save")}
        onPress={askName}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="raised"
          className="grow"
          icon="share-outline"
          label={t("calculator.sharing.text")}
          onPress={() => shareText(`${quoteAsText(t, title, calculation)}\n${link}`, t)}
        />
        <Button
          small
          variant="raised"
          className="grow"
          icon="link-outline"
          label={t("calculator.sharing.link")}
          onPress={() => shareText(link, t)}
        />
      </View>
      <ConfirmSheet
        open={naming}
        title={t("calculator.saved.save")}
        confirmLabel={t("common.save")}
        action={save}
        onConfirm={submit}
        onClose={() => setNaming(false)}
      >
        <FormField
          control={control}
          name="name"
          label={t("calculator.saved.name")}
          selectTextOnFocus
          onSubmitEditing={() => submit()}
        />
      </ConfirmSheet>
    </View>
  );
}

import { useOnline, useT } from "@car-auction/client";
import { typedAmount } from "@car-auction/contract/amount-field";
import { positiveDollars } from "@car-auction/contract/base";
import { type WatchItem, watchNoteSchema } from "@car-auction/contract/watchlist";
import { amountOrNull } from "@car-auction/rules/amount";
import { Button, FormField, Notice, Sheet, Text, toast } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { DeliveredPrice } from "@/features/calculator/delivered-price";
import { LotRow } from "@/features/lot/lot-row";
import { discardRefused, queueStar, useOutbox } from "./outbox";

const formSchema = z.object({
  note: watchNoteSchema,
  targetPrice: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(typedAmount.pipe(positiveDollars).nullable()),
});

export function NoteSheet({ item, onClose }: { item: WatchItem; onClose(): void }): ReactNode {
  const t = useT();
  const online = useOnline();
  const [leaving, setLeaving] = useState(false);
  const start = { ...item, ...useOutbox((outbox) => outbox.refused[item.lotId])?.change.edits };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: start.note, targetPrice: String(start.targetPrice ?? "") },
  });
  const { isDirty } = formState;
  const target = amountOrNull(useWatch({ control, name: "targetPrice" }));

  const save = handleSubmit(({ note, targetPrice }) => {
    discardRefused(item.lotId);
    // Only what changed is sent, so that another device's change to the other field survives.
    queueStar(item, {
      ...(note !== item.note && { note }),
      ...(targetPrice !== item.targetPrice && { targetPrice }),
    });
    if (!online) toast(t("watchlist.note.savedOffline"));
    onClose();
  });

  return (
    <Sheet
      open
      title={t("watchlist.note.title")}
      onClose={isDirty ? () => setLeaving(true) : onClose}
      footer={
        <>
          {leaving && (
            <Notice tone="warning" text={t("watchlist.note.unsaved")}>
              <Button
                small
                variant="raised"
                label={t("watchlist.note.discard")}
                onPress={onClose}
              />
            </Notice>
          )}
          <Button label={t("common.save")} onPress={() => save()} />
        </>
      }
    >
      <LotRow lot={item.lot} href={null} />
      <FormField
        control={control}
        name="targetPrice"
        label={t("watchlist.note.target")}
        hint={t("watchlist.note.targetHint")}
        inputMode="numeric"
        leading={<Text variant="strong">$</Text>}
      />
      {target ? <DeliveredPrice lot={item.lot} bid={target} /> : null}
      <FormField
        multiline
        control={control}
        name="note"
        label={t("watchlist.note.label")}
        hint={t("watchlist.note.hint")}
      />
    </Sheet>
  );
}

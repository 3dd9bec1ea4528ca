import { useAction, useT } from "@car-auction/client";
import type { Car } from "@car-auction/contract/car";
import { carEventSchema } from "@car-auction/contract/cars-staff";
import { SHIPPING_STAGES } from "@car-auction/rules/cars";
import { Button, ConfirmSheet, FormField, Segments, Text, toast } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { api } from "@/lib/api";
import { MomentField } from "@/lib/inputs";

interface AddEventProps {
  cars: Car[];
  onAdded?(): void;
}

export function AddEvent({ cars, onAdded }: AddEventProps): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(carEventSchema),
    defaultValues: { place: "", note: "" },
  });
  const stage = useController({ control, name: "stage" });
  const at = useController({ control, name: "at" }).field;
  const add = useAction(api.staff.cars.addEvent, {
    onSuccess() {
      setOpen(false);
      reset();
      toast(t("staff.cars.eventAdded"));
      onAdded?.();
    },
  });
  const label = t("staff.cars.addEvent");
  return (
    <>
      <Button
        small
        icon="add-outline"
        label={label}
        disabled={cars.length === 0}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        open={open}
        title={label}
        confirmLabel={t("common.save")}
        action={add}
        onConfirm={handleSubmit((event) =>
          add.mutate({ ...event, carIds: cars.map(({ id }) => id) }),
        )}
        onClose={() => setOpen(false)}
      >
        <Text variant="muted">{cars.map(({ name }) => name).join(", ")}</Text>
        <Segments
          label={t("staff.cars.stage")}
          options={SHIPPING_STAGES.map((value) => ({ value, label: t(`cars.stage.${value}`) }))}
          value={stage.field.value}
          onChange={stage.field.onChange}
        />
        {stage.fieldState.error && (
          <Text role="alert" variant="muted" className="text-danger">
            {t("staff.cars.chooseStage")}
          </Text>
        )}
        <FormField control={control} name="place" label={t("staff.cars.place")} />
        <MomentField
          label={t("staff.cars.when")}
          initial={at.value}
          onChange={(moment) => at.onChange(moment ?? undefined)}
        />
        <Text variant="muted">{t("staff.cars.whenHint")}</Text>
        <FormField control={control} name="note" label={t("staff.cars.note")} />
      </ConfirmSheet>
    </>
  );
}

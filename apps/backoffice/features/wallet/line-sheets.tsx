import { useAction, useT } from "@car-auction/client";
import type { StaffCar } from "@car-auction/contract/cars-staff";
import {
  type ChargeLine,
  chargeLineFields,
  otherCostNeedsNote,
} from "@car-auction/contract/wallet-staff";
import { LIMITS } from "@car-auction/rules/limits";
import {
  ConfirmSheet,
  Fact,
  Field,
  FormField,
  Loaded,
  MenuRow,
  Segments,
  Sheet,
  Text,
} from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { api } from "@/lib/api";
import { typedDollars } from "./form-sheets";
import { useSaved } from "./saved";

const CARS_OFFERED = 8;
const lineForm = chargeLineFields.extend({ amount: typedDollars }).check(otherCostNeedsNote);

interface LineSheetProps
  extends Pick<ComponentProps<typeof ConfirmSheet>, "title" | "action" | "onClose" | "children"> {
  onSubmit(line: ChargeLine): void;
}

function LineSheet({ onSubmit, children, ...sheet }: LineSheetProps): ReactNode {
  const t = useT();
  const { control, handleSubmit, watch, setValue } = useForm({
    resolver: zodResolver(lineForm),
    defaultValues: { key: "inland", amount: "", note: "" },
  });
  const submit = handleSubmit((line) => onSubmit(line));
  return (
    <ConfirmSheet {...sheet} open confirmLabel={t("common.save")} onConfirm={submit}>
      {children}
      <Segments
        label={t("staff.wallet.invoice.line")}
        options={chargeLineFields.shape.key.options.map((value) => ({
          value,
          label: t(`wallet.lines.${value}`),
        }))}
        value={watch("key")}
        onChange={(key) => setValue("key", key)}
      />
      <FormField control={control} name="amount" inputMode="numeric" label={t("wallet.amount")} />
      <FormField control={control} name="note" label={t("staff.wallet.invoice.note")} />
    </ConfirmSheet>
  );
}

export function AddLineSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const t = useT();
  const add = useAction(api.staff.wallet.addLine, useSaved(onClose));
  return (
    <LineSheet
      title={t("staff.wallet.invoice.addLine")}
      action={add}
      onSubmit={(line) => add.mutate({ id, ...line })}
      onClose={onClose}
    >
      <Text variant="muted">{t("staff.wallet.invoice.addLineHint")}</Text>
    </LineSheet>
  );
}

function CarPicker({
  buyerId,
  onPick,
}: {
  buyerId?: string;
  onPick(car: StaffCar): void;
}): ReactNode {
  const t = useT();
  const [query, setQuery] = useState("");
  const cars = useQuery(
    api.staff.cars.list.queryOptions({
      input: { buyerId, query },
      placeholderData: keepPreviousData,
    }),
  );
  return (
    <>
      <Field
        label={t("staff.wallet.invoice.findCar")}
        maxLength={LIMITS.queryLength}
        value={query}
        onChangeText={setQuery}
      />
      {cars.data?.items.length === 0 && <Text variant="muted">{t("common.nothingFound")}</Text>}
      <Loaded query={cars}>
        {({ items }) =>
          items
            .slice(0, CARS_OFFERED)
            .map((car) => (
              <MenuRow
                key={car.id}
                icon="car-outline"
                label={car.name}
                detail={`${car.vin ?? car.lotId} · ${car.buyer.email}`}
                onPress={() => onPick(car)}
              />
            ))
        }
      </Loaded>
    </>
  );
}

/** Picks a car, takes the first line, and opens the new invoice for any more. */
export function RecordInvoiceSheet({
  buyerId,
  onClose,
}: {
  buyerId?: string;
  onClose(): void;
}): ReactNode {
  const t = useT();
  const [car, setCar] = useState<StaffCar>();
  const record = useAction(api.staff.wallet.recordInvoice, {
    onSuccess(invoice) {
      onClose();
      router.navigate(`/invoices/${invoice.id}`);
    },
  });
  const title = t("staff.wallet.invoice.record");
  if (!car) {
    return (
      <Sheet open title={title} onClose={onClose}>
        <CarPicker buyerId={buyerId} onPick={setCar} />
      </Sheet>
    );
  }
  return (
    <LineSheet
      title={title}
      action={record}
      onSubmit={(line) => record.mutate({ carId: car.id, items: [line] })}
      onClose={onClose}
    >
      <Fact strong label={car.name} value={car.buyer.name || car.buyer.email} />
      <Text variant="muted">{t("staff.wallet.invoice.recordHint")}</Text>
    </LineSheet>
  );
}

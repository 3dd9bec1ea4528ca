import { useAction, useT } from "@car-auction/client";
import { typedAmount } from "@car-auction/contract/amount-field";
import { FormField, Text } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { api } from "@/lib/api";
import { MomentField } from "@/lib/inputs";
import { DeskSheet, type LotSheetProps } from "./desk-sheet";

export function SaleDateSheet(props: LotSheetProps): ReactNode {
  const t = useT();
  const { id, saleAt: initial } = props.entry.lot;
  const [saleAt, setSaleAt] = useState(initial);
  const action = useAction(api.staff.bids.setSaleDate, { onSuccess: props.onClose });
  return (
    <DeskSheet
      {...props}
      title={t("staff.bids.task.saleDate")}
      action={action}
      disabled={!saleAt}
      onConfirm={() => saleAt && action.mutate({ id, saleAt })}
    >
      <MomentField label={t("lot.field.saleAt")} initial={initial} onChange={setSaleAt} />
      <Text variant="muted">{t("staff.bids.means.saleDate")}</Text>
    </DeskSheet>
  );
}

const priceForm = z.object({ currentBid: typedAmount });

export function PriceSheet(props: LotSheetProps): ReactNode {
  const t = useT();
  const { id, currentBid } = props.entry.lot;
  const form = useForm({
    resolver: zodResolver(priceForm),
    defaultValues: { currentBid: String(currentBid) },
  });
  const action = useAction(api.staff.bids.recordPrice, { onSuccess: props.onClose });
  const submit = form.handleSubmit((values) => action.mutate({ id, ...values }));
  return (
    <DeskSheet {...props} title={t("staff.bids.task.price")} action={action} onConfirm={submit}>
      <FormField
        selectTextOnFocus
        control={form.control}
        name="currentBid"
        inputMode="numeric"
        label={t("lot.field.currentBid")}
        hint={t("staff.bids.means.price")}
        onSubmitEditing={() => submit()}
      />
    </DeskSheet>
  );
}

export function WithdrawSheet(props: LotSheetProps): ReactNode {
  const t = useT();
  const action = useAction(api.staff.bids.withdraw, { onSuccess: props.onClose });
  return (
    <DeskSheet
      {...props}
      danger
      title={t("staff.bids.task.withdraw")}
      action={action}
      onConfirm={() => action.mutate({ id: props.entry.lot.id })}
    >
      <Text variant="muted">{t("staff.bids.means.withdraw")}</Text>
    </DeskSheet>
  );
}

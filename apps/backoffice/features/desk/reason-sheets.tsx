import { useAction, useT } from "@car-auction/client";
import {
  type DeskBid,
  deskReason,
  REVERSALS,
  type Reversal,
} from "@car-auction/contract/bids-staff";
import { FormField, Segments, Text } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { api } from "@/lib/api";
import { DeskSheet, type LotSheetProps } from "./desk-sheet";

const reasonForm = z.object({ reason: deskReason });

type ReasonSheetProps = Omit<ComponentProps<typeof DeskSheet>, "onConfirm"> & {
  means: string;
  onConfirm(reason: string): void;
};

function ReasonSheet({ means, onConfirm, children, ...sheet }: ReasonSheetProps): ReactNode {
  const t = useT();
  const form = useForm({ resolver: zodResolver(reasonForm), defaultValues: { reason: "" } });
  return (
    <DeskSheet {...sheet} danger onConfirm={form.handleSubmit(({ reason }) => onConfirm(reason))}>
      {children}
      <Text variant="muted" className="px-1">
        {means}
      </Text>
      <FormField
        control={form.control}
        name="reason"
        label={t("staff.common.reason")}
        hint={t("staff.bids.buyerReads")}
      />
    </DeskSheet>
  );
}

type BidSheetProps = LotSheetProps & { bid: DeskBid };

export function RejectSheet({
  bid: { id, maxAmount, earlierMax, buyer },
  ...props
}: BidSheetProps): ReactNode {
  const t = useT();
  const action = useAction(api.staff.bids.reject, { onSuccess: props.onClose });
  const means = earlierMax ? "staff.bids.means.rejectRaise" : "staff.bids.means.cancel";
  return (
    <ReasonSheet
      {...props}
      title={t("staff.bids.task.reject")}
      means={t(means, { name: buyer.name, maxAmount, earlierMax })}
      action={action}
      onConfirm={(reason) => action.mutate({ id, maxAmount, reason })}
    />
  );
}

export function CancelSheet({ bid: { id, maxAmount, buyer }, ...props }: BidSheetProps): ReactNode {
  const t = useT();
  const action = useAction(api.staff.bids.cancel, { onSuccess: props.onClose });
  return (
    <ReasonSheet
      {...props}
      title={t("staff.bids.task.cancel")}
      means={t("staff.bids.means.cancel", { name: buyer.name, maxAmount })}
      action={action}
      onConfirm={(reason) => action.mutate({ id, reason })}
    />
  );
}

export function ReverseSheet(props: LotSheetProps): ReactNode {
  const t = useT();
  const { lot, bids } = props.entry;
  const [kind, setKind] = useState<Reversal>("mistake");
  const action = useAction(api.staff.bids.reverseResult, { onSuccess: props.onClose });
  return (
    <ReasonSheet
      {...props}
      title={t("staff.bids.task.reverse")}
      means={t(`staff.bids.means.${kind}`)}
      action={action}
      onConfirm={(reason) => action.mutate({ id: lot.id, kind, reason })}
    >
      {bids.some(({ status }) => status === "won") && (
        <Segments
          label={t("staff.bids.task.reverse")}
          options={REVERSALS.map((value) => ({ value, label: t(`staff.bids.reversal.${value}`) }))}
          value={kind}
          onChange={(chosen) => setKind(chosen)}
        />
      )}
    </ReasonSheet>
  );
}

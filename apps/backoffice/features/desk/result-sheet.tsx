import { serverNow, useAction, useLocale } from "@car-auction/client";
import { typedAmount } from "@car-auction/contract/amount-field";
import { dollars, positiveDollars } from "@car-auction/contract/base";
import { isRunning, SALE_OUTCOMES, type SaleOutcome } from "@car-auction/rules/bid-states";
import { after, DAY } from "@car-auction/rules/time";
import { FormField, Segments, Text } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { api } from "@/lib/api";
import { MomentField } from "@/lib/inputs";
import { DeskSheet, type LotSheetProps } from "./desk-sheet";

export function ResultSheet(props: LotSheetProps): ReactNode {
  const { t, format } = useLocale();
  const { lot, bids } = props.entry;
  const running = bids.filter(isRunning);
  const [outcome, setOutcome] = useState<SaleOutcome | null>(running.length > 0 ? null : "lost");
  const [bidId, setBidId] = useState(running.find(({ leads }) => leads)?.id);
  const [deadline, setDeadline] = useState<string | null>(() =>
    after(serverNow(), DAY).toISOString(),
  );
  const amount = typedAmount.pipe(outcome === "lost" ? dollars : positiveDollars);
  const form = useForm({
    resolver: zodResolver(z.object({ amount })),
    defaultValues: { amount: "" },
  });
  const action = useAction(api.staff.bids.recordResult, { onSuccess: props.onClose });

  const submit = form.handleSubmit((values) => {
    if (!outcome) return;
    action.mutate({
      id: lot.id,
      outcome,
      ...values,
      bidId,
      deadline: (outcome === "counter" && deadline) || undefined,
    });
  });

  return (
    <DeskSheet
      {...props}
      title={t("staff.bids.task.result")}
      action={action}
      disabled={!outcome || (outcome === "counter" && !deadline)}
      onConfirm={submit}
    >
      <Segments
        label={t("staff.bids.outcomes")}
        options={SALE_OUTCOMES.filter((value) => running.length > 0 || value === "lost").map(
          (value) => ({
            value,
            label: t(`staff.bids.outcome.${value}`),
          }),
        )}
        value={outcome}
        onChange={(chosen) => setOutcome(chosen)}
      />
      {outcome && outcome !== "lost" && (
        <Segments
          label={t("staff.common.buyer")}
          options={running.map(({ id, buyer, maxAmount }) => ({
            value: id,
            label: `${buyer.name} · ${format.usd(maxAmount)}`,
          }))}
          value={bidId}
          onChange={(chosen) => setBidId(chosen)}
        />
      )}
      {outcome && (
        <>
          <FormField
            control={form.control}
            name="amount"
            inputMode="numeric"
            label={t(outcome === "counter" ? "bids.counter.asks" : "staff.bids.finalPrice")}
          />
          {outcome === "counter" && (
            <MomentField
              label={t("staff.bids.deadline")}
              initial={deadline}
              onChange={setDeadline}
            />
          )}
          <Text variant="muted" className="px-1">
            {t(`staff.bids.means.${outcome}`)}
          </Text>
        </>
      )}
    </DeskSheet>
  );
}

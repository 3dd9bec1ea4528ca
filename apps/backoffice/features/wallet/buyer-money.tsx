import { useAction, useLocale, useT } from "@car-auction/client";
import { uncoveredAfter } from "@car-auction/rules/deposit";
import {
  ActionError,
  Button,
  Card,
  Loaded,
  Notice,
  Section,
  Segments,
  Text,
} from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { useHasRole } from "@/lib/roles";
import { RecordTopUpSheet } from "./decision-sheets";
import { CorrectionSheet, ReasonSheet } from "./form-sheets";
import { InvoiceTable } from "./invoice-table";
import { RecordInvoiceSheet } from "./line-sheets";
import { useBuyerMoney } from "./queries";
import { useSaved } from "./saved";
import { TransactionTable } from "./transaction-table";

interface BuyerSheetProps {
  buyerId: string;
  onClose(): void;
}

function AdjustSheet({ buyerId, onClose }: BuyerSheetProps): ReactNode {
  const t = useT();
  // No default, so that money is never added where it was meant to be taken off.
  const [sign, setSign] = useState(0);
  const adjust = useAction(api.staff.wallet.adjust, useSaved(onClose));
  return (
    <CorrectionSheet
      title={t("staff.wallet.adjust.title")}
      action={adjust}
      disabled={sign === 0}
      onSubmit={({ amount, reason }) => adjust.mutate({ buyerId, amount: sign * amount, reason })}
      onClose={onClose}
    >
      <Segments
        label={t("staff.wallet.adjust.direction")}
        options={[
          { value: 1, label: t("staff.wallet.adjust.add") },
          { value: -1, label: t("staff.wallet.adjust.take") },
        ]}
        value={sign}
        onChange={(value) => setSign(value)}
      />
    </CorrectionSheet>
  );
}

function PauseSheet({ buyerId, onClose }: BuyerSheetProps): ReactNode {
  const t = useT();
  const pause = useAction(api.staff.wallet.pause, useSaved(onClose));
  return (
    <ReasonSheet
      title={t("staff.wallet.pause.title")}
      action={pause}
      onSubmit={({ reason }) => pause.mutate({ buyerId, reason })}
      onClose={onClose}
    >
      <Text variant="muted">{t("staff.wallet.pause.hint")}</Text>
    </ReasonSheet>
  );
}

function ActivePause({ buyerId, reason }: { buyerId: string; reason: string }): ReactNode {
  const t = useT();
  const resume = useAction(api.staff.wallet.resume);
  return (
    <Notice tone="warning" text={t("staff.wallet.pause.active", { reason })}>
      <Button
        small
        variant="raised"
        label={t("staff.wallet.pause.lift")}
        busy={resume.isPending}
        onPress={() => resume.mutate({ buyerId })}
      />
      <ActionError action={resume} />
    </Notice>
  );
}

type Task = "adjust" | "pause" | "topUp" | "invoice";

/** One buyer's deposit, invoices and transactions, with everything staff can do to them. */
export function BuyerMoney({ buyerId }: { buyerId: string }): ReactNode {
  const { t, format } = useLocale();
  const isFinance = useHasRole("finance");
  const query = useBuyerMoney(buyerId);
  const [task, setTask] = useState<Task>();
  const sheet = { buyerId, onClose: () => setTask(undefined) };
  const opener = (name: Task, label: string): ReactNode => (
    <Button small variant="secondary" label={label} onPress={() => setTask(name)} />
  );

  return (
    <>
      <Section title={t("staff.wallet.money")}>
        <Loaded query={query}>
          {(money) => (
            <Card>
              <View className="flex-row flex-wrap gap-x-8 gap-y-2">
                {[
                  [t("wallet.deposit"), format.usd(money.balance)],
                  [t("staff.wallet.held"), format.usd(money.held)],
                  [t("wallet.buyingPower"), format.usd(money.buyingPower)],
                  [t("wallet.owed"), format.usd(money.owed)],
                  [t("wallet.refund.available"), format.usd(money.refundable)],
                  [t("staff.wallet.personalReference"), money.reference],
                ].map(([label, value]) => (
                  <View key={label}>
                    <Text variant="muted">{label}</Text>
                    <Text variant="strong">{value}</Text>
                  </View>
                ))}
              </View>
              {uncoveredAfter(money, 0) > 0 && (
                <Notice
                  tone="danger"
                  text={`${t("staff.wallet.uncovered")}: ${format.usd(uncoveredAfter(money, 0))}`}
                />
              )}
              {money.pauseReason && <ActivePause buyerId={buyerId} reason={money.pauseReason} />}
              <View className="flex-row flex-wrap gap-2">
                {isFinance && opener("topUp", t("staff.wallet.recordTopUp"))}
                {isFinance && opener("adjust", t("staff.wallet.adjust.title"))}
                {opener("invoice", t("staff.wallet.invoice.record"))}
                {!money.pauseReason && opener("pause", t("staff.wallet.pause.title"))}
              </View>
            </Card>
          )}
        </Loaded>
      </Section>
      <Section title={t("staff.common.pages.invoices")}>
        <InvoiceTable filter={{ buyerId }} />
      </Section>
      <Section title={t("staff.common.pages.payments")}>
        <TransactionTable filter={{ buyerId }} />
      </Section>
      {task === "adjust" && <AdjustSheet {...sheet} />}
      {task === "pause" && <PauseSheet {...sheet} />}
      {task === "invoice" && <RecordInvoiceSheet {...sheet} />}
      {task === "topUp" && (
        <RecordTopUpSheet knownReference={query.data?.reference} onClose={sheet.onClose} />
      )}
    </>
  );
}

import { useAction, useLocale, useT } from "@car-auction/client";
import type { StaffTransaction } from "@car-auction/contract/wallet-staff";
import { transactionKind } from "@car-auction/locales/money-wording";
import { refundableOf } from "@car-auction/rules/deposit";
import { Fact, Field, Loaded, Notice, Text } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { api } from "@/lib/api";
import { ReasonSheet, StatementSheet } from "./form-sheets";
import { FileLink } from "./links";
import { useBuyerMoney } from "./queries";
import { useSaved } from "./saved";

interface DecisionProps {
  request: StaffTransaction;
  onClose(): void;
}

function RequestFacts({ request }: { request: StaffTransaction }): ReactNode {
  const { t, format } = useLocale();
  const { buyer, receiptUrl } = request;
  return (
    <>
      <Fact strong label={transactionKind(t, request)} value={format.usd(request.amount)} />
      <Fact label={t("staff.common.buyer")} value={buyer.name || buyer.email} />
      <Fact label={t("wallet.bank.reference")} value={request.reference} />
      {receiptUrl && <FileLink url={receiptUrl} text={t("wallet.history.receipt")} />}
    </>
  );
}

/** What staff must know before money leaves: whether it is still free, and where it came from. */
function RefundChecks({ buyerId }: { buyerId: string }): ReactNode {
  const { t, format } = useLocale();
  const topUps = useQuery(
    api.staff.wallet.transactions.queryOptions({
      input: { buyerId, type: "topup", status: "confirmed" },
    }),
  );
  return (
    <>
      <Loaded query={useBuyerMoney(buyerId)}>
        {(money) => (
          <Fact
            strong
            label={t("staff.wallet.freeNow")}
            value={format.usd(refundableOf({ ...money, pendingRefunds: 0 }))}
          />
        )}
      </Loaded>
      <Notice text={t("staff.wallet.refundHint")} />
      {topUps.data?.items.slice(0, 5).map((topUp) => (
        <Fact
          key={topUp.id}
          label={[format.date(topUp.createdAt), topUp.bankReference].filter(Boolean).join(" · ")}
          value={format.usd(topUp.amount)}
        />
      ))}
    </>
  );
}

export function ConfirmRequestSheet({ request, onClose }: DecisionProps): ReactNode {
  const confirm = useAction(api.staff.wallet.confirm, useSaved(onClose));
  const isRefund = request.type === "refund";
  return (
    <StatementSheet
      title={transactionKind(useT(), request)}
      declared={request.amount}
      outgoing={isRefund}
      action={confirm}
      onSubmit={(line) => confirm.mutate({ id: request.id, ...line })}
      onClose={onClose}
    >
      <RequestFacts request={request} />
      {isRefund && <RefundChecks buyerId={request.userId} />}
    </StatementSheet>
  );
}

export function RejectRequestSheet({ request, onClose }: DecisionProps): ReactNode {
  const reject = useAction(api.staff.wallet.reject, useSaved(onClose));
  return (
    <ReasonSheet
      title={useT()("staff.wallet.reject")}
      action={reject}
      onSubmit={({ reason }) => reject.mutate({ id: request.id, reason })}
      onClose={onClose}
    >
      <RequestFacts request={request} />
    </ReasonSheet>
  );
}

export function RecordTopUpSheet({
  knownReference = "",
  onClose,
}: {
  knownReference?: string;
  onClose(): void;
}): ReactNode {
  const t = useT();
  const [reference, setReference] = useState(knownReference);
  const record = useAction(api.staff.wallet.recordTopUp, useSaved(onClose));
  return (
    <StatementSheet
      title={t("staff.wallet.recordTopUp")}
      action={record}
      disabled={!reference.trim()}
      onSubmit={(line) => record.mutate({ reference, ...line })}
      onClose={onClose}
    >
      <Text variant="muted">{t("staff.wallet.recordTopUpHint")}</Text>
      <Field
        label={t("staff.wallet.personalReference")}
        maxLength={40}
        value={reference}
        onChangeText={setReference}
      />
    </StatementSheet>
  );
}

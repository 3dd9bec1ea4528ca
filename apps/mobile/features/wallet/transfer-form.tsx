import { useOnline, useT } from "@car-auction/client";
import { amountOrNull } from "@car-auction/rules/amount";
import {
  ActionError,
  Button,
  Card,
  FormField,
  OfflineNotice,
  Section,
  Text,
} from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { PhotoSlots } from "@/features/media/photo-slots";
import { uploadedUrls, usePhotosWithoutDraft } from "@/features/media/uploads";
import { useAmountForm } from "./amount-form";
import { BankDetails } from "./bank-details";

interface TransferFormProps {
  initialAmount: string;
  /** In place of the buyer's personal reference. */
  reference?: string;
  hintFor(amount: number | null): string;
  action: { isPending: boolean; error: unknown };
  onSubmit(transfer: { amount: number; receiptUrl?: string }): void;
}

/** Guides a bank transfer, and declares it so that staff look for it. */
export function TransferForm({
  initialAmount,
  reference,
  hintFor,
  action,
  onSubmit,
}: TransferFormProps): ReactNode {
  const t = useT();
  const online = useOnline();
  const { control, handleSubmit, watch, formState } = useAmountForm(initialAmount);
  const [photoIds, setPhotoIds] = usePhotosWithoutDraft();
  const [preparing, setPreparing] = useState(false);

  const submit = handleSubmit(async ({ amount }) => {
    // After a failed upload the form stays as it is, and the photo's slot says why.
    const urls = await uploadedUrls(photoIds).catch(() => null);
    if (urls) onSubmit({ amount, receiptUrl: urls[0] });
  });

  return (
    <>
      <Section title={t("wallet.transfer.stepAmount")}>
        <Card>
          <FormField
            control={control}
            name="amount"
            inputMode="numeric"
            label={t("wallet.amount")}
            hint={hintFor(amountOrNull(watch("amount")))}
            leading={<Text variant="strong">$</Text>}
            inputClassName="font-strong text-lg"
          />
        </Card>
      </Section>
      <Section title={t("wallet.transfer.stepSend")}>
        <BankDetails reference={reference} />
      </Section>
      <Section title={t("wallet.transfer.stepReceipt")}>
        <Card>
          <Text variant="muted">{t("wallet.transfer.receiptHint")}</Text>
          <PhotoSlots
            max={1}
            photoIds={photoIds}
            onChange={setPhotoIds}
            onPreparing={setPreparing}
          />
        </Card>
      </Section>
      <ActionError action={action} />
      <OfflineNotice />
      <Button
        label={t("wallet.transfer.submit")}
        busy={action.isPending || formState.isSubmitting}
        disabled={!online || preparing}
        onPress={() => submit()}
      />
    </>
  );
}

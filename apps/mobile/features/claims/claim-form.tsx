import { useAction, useOnline, useT } from "@car-auction/client";
import { CLAIM_LIMITS } from "@car-auction/rules/claims";
import {
  ActionError,
  Button,
  Card,
  FormField,
  Notice,
  Screen,
  Section,
  Sheet,
  Text,
  toast,
} from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { PhotoSlots } from "@/features/media/photo-slots";
import { uploadedUrls } from "@/features/media/uploads";
import { api } from "@/lib/api";
import {
  type ClaimForm,
  type ClaimFormValues,
  claimFormSchema,
  type Draft,
  useDrafts,
} from "./drafts";
import { type CarChoices, CarSection, TypeSections } from "./form-sections";

const fileWithPhotos = {
  key: () => api.claims.create.key(),
  call: async (
    { photoIds, ...form }: ClaimForm,
    options: { context: { idempotencyKey?: string } },
  ) => api.claims.create.call({ ...form, photos: await uploadedUrls(photoIds) }, options),
};

function DiscardDraft({ onConfirm }: { onConfirm(): void }): ReactNode {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const label = t("claims.form.discard");
  return (
    <>
      <Button small variant="plain" label={label} onPress={() => setAsking(true)} />
      <Sheet open={asking} title={label} onClose={() => setAsking(false)}>
        <Text>{t("claims.form.discardWarning")}</Text>
        <Button variant="danger" label={t("common.confirm")} onPress={onConfirm} />
      </Sheet>
    </>
  );
}

interface ClaimFormProps {
  draft: Draft;
  cars: CarChoices;
  onDiscarded(): void;
}

export function ClaimFormScreen({ draft, cars, onDiscarded }: ClaimFormProps): ReactNode {
  const t = useT();
  const online = useOnline();
  const queryClient = useQueryClient();
  const { drafts, save, discard } = useDrafts();
  const [preparing, setPreparing] = useState(false);
  const { control, handleSubmit, watch, getValues, formState } = useForm<
    ClaimFormValues,
    unknown,
    ClaimForm
  >({
    resolver: zodResolver(claimFormSchema),
    defaultValues: draft,
  });
  const photos = useController({ control, name: "photoIds" }).field;
  const { clientId } = draft;
  useEffect(
    () => watch(() => save({ ...getValues(), clientId })).unsubscribe,
    [watch, getValues, save, clientId],
  );
  const dropDraft = (): void => discard({ ...getValues(), clientId });

  const file = useAction(fileWithPhotos, {
    onSuccess(claim) {
      dropDraft();
      queryClient.setQueryData(api.claims.get.queryKey({ input: { id: claim.id } }), claim);
      toast(t("claims.form.sent"));
      router.replace(`/claims/${claim.id}`);
    },
  });
  const send = handleSubmit((form) => file.mutate({ ...form, clientId }));

  // At the end of the form: pinned, its notices would cover the fields at large text sizes.
  const sending = (
    <>
      {Object.keys(formState.errors).length > 0 && (
        <Notice tone="danger" text={t("claims.form.incomplete")} />
      )}
      <ActionError action={file} />
      {!online && (
        <Notice tone="warning" icon="cloud-offline-outline" text={t("claims.form.keptOffline")} />
      )}
      <Button
        label={t("claims.form.submit")}
        busy={file.isPending}
        disabled={!online || preparing}
        onPress={() => send()}
      />
    </>
  );

  return (
    <Screen back="/claims" title={t("claims.new")} subtitle={t("claims.form.kept")}>
      <CarSection control={control} cars={cars} />
      <TypeSections control={control} />
      <Section title={t("claims.facts.title")}>
        <Card>
          <FormField
            multiline
            control={control}
            name="description"
            label={t("claims.form.description")}
          />
          <FormField
            control={control}
            name="amount"
            inputMode="numeric"
            label={t("claims.form.amount")}
            hint={t("claims.form.amountHint")}
          />
        </Card>
      </Section>
      <Section
        title={t("claims.form.photos")}
        action={
          <Text variant="muted">{`${photos.value.length} / ${CLAIM_LIMITS.photosPerMessage}`}</Text>
        }
      >
        <Card>
          <PhotoSlots
            photoIds={photos.value}
            onChange={photos.onChange}
            onPreparing={setPreparing}
            max={CLAIM_LIMITS.photosPerMessage}
          />
        </Card>
      </Section>
      {sending}
      {drafts?.some((kept) => kept.clientId === clientId) && (
        <DiscardDraft
          onConfirm={() => {
            dropDraft();
            onDiscarded();
          }}
        />
      )}
    </Screen>
  );
}

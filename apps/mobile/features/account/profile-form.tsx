import { useAction, useLocale, useOnline } from "@car-auction/client";
import { profileSchema, type User } from "@car-auction/contract/account";
import { ActionError, Button, FormField, OfflineNotice } from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { api } from "@/lib/api";
import { rememberUser } from "@/lib/session";

interface ProfileFormProps {
  user: User;
  submitLabel: string;
  onSaved?(): void;
}

export function ProfileForm({ user, submitLabel, onSaved }: ProfileFormProps): ReactNode {
  const { t, language } = useLocale();
  const online = useOnline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema.omit({ language: true })),
    defaultValues: { name: user.name, phone: user.phone },
  });
  const save = useAction(api.account.update, {
    onSuccess: (saved) => rememberUser(saved).then(onSaved),
  });
  const submit = handleSubmit((profile) => save.mutate({ ...profile, language }));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t("account.name")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="phone"
        label={t("account.phone")}
        autoComplete="tel"
        inputMode="tel"
        placeholder="+995 5__ __ __ __"
        onSubmitEditing={() => submit()}
      />
      <ActionError action={save} />
      <OfflineNotice />
      <Button
        label={submitLabel}
        busy={save.isPending}
        disabled={!online}
        onPress={() => submit()}
      />
    </>
  );
}

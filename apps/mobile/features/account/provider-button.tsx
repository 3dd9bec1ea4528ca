import { useAction, useLocale, useOnline } from "@car-auction/client";
import { ActionError, Button } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { api } from "@/lib/api";
import { beginSession } from "@/lib/session";
import { returnAddress, takeReturnedAnswer, visitProvider } from "./provider-visit";

export function ProviderButton(): ReactNode {
  const { t, language } = useLocale();
  const online = useOnline();
  const available = useQuery(api.account.providers.queryOptions()).data?.available;
  const finish = useAction(api.account.provider, { onSuccess: beginSession });
  const begin = useAction(api.account.beginProvider, {
    async onSuccess({ url, codeVerifier }) {
      const answer = await visitProvider(url, codeVerifier);
      if (answer) finish.mutate({ ...answer, language });
    },
  });
  useEffect(() => {
    const answer = takeReturnedAnswer();
    if (answer) finish.mutate({ ...answer, language });
  }, [finish.mutate, language]);

  if (!available) return null;
  return (
    <>
      <ActionError action={begin.error ? begin : finish} />
      <Button
        variant="secondary"
        icon="key-outline"
        label={t("account.provider.button")}
        busy={begin.isPending || finish.isPending}
        disabled={!online}
        onPress={() => begin.mutate({ returnTo: returnAddress(), language })}
      />
    </>
  );
}

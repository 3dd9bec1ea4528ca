import { deviceOffset, useT } from "@car-auction/client";
import { createLocale } from "@car-auction/locales";
import { CATALOGS } from "@car-auction/locales/all";
import type { Language } from "@car-auction/rules/vocabulary";
import { Card, EmailSignIn, KitRoot, LanguagePicker, Screen } from "@car-auction/ui";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { api, forgetSession, queryClient, useStaffSession } from "@/lib/api";
import { OfficeFrame } from "./office-frame";

function SignInPage({ onLanguage }: { onLanguage(language: Language): void }): ReactNode {
  const t = useT();
  return (
    <Screen title={t("staff.common.title")} subtitle={t("common.appName")}>
      <Card className="p-6">
        <LanguagePicker onChange={onLanguage} />
        <EmailSignIn api={api} onSignedIn={({ user }) => useStaffSession.setState({ user })} />
      </Card>
    </Screen>
  );
}

export function OfficeRoot(): ReactNode {
  const { user } = useStaffSession();
  const [visitorLanguage, setVisitorLanguage] = useState<Language>("en");
  const language = user?.language ?? visitorLanguage;
  const locale = useMemo(
    () => createLocale(language, CATALOGS[language], deviceOffset),
    [language],
  );
  useEffect(() => {
    api.account.me.call().then((me) => useStaffSession.setState({ user: me }), forgetSession);
  }, []);

  if (user === undefined) return null;
  return (
    <KitRoot locale={locale} theme={user?.theme ?? "system"}>
      <QueryClientProvider client={queryClient}>
        {user?.staffRoles.length ? (
          <OfficeFrame user={user} />
        ) : (
          <SignInPage onLanguage={setVisitorLanguage} />
        )}
      </QueryClientProvider>
    </KitRoot>
  );
}

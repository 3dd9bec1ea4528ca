import { useAction, useChangeStream, useT } from "@car-auction/client";
import type { User } from "@car-auction/contract/account";
import type { MessageKey } from "@car-auction/locales";
import { ActionError, Button, LanguagePicker, Text } from "@car-auction/ui";
import { Slot, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { api, forgetSession, useStaffSession } from "@/lib/api";

const PAGES: [path: string, label: MessageKey][] = [
  ["/", "staff.common.pages.home"],
  ["/desk", "staff.common.pages.desk"],
  ["/payments", "staff.common.pages.payments"],
  ["/invoices", "staff.common.pages.invoices"],
  ["/cars", "staff.common.pages.cars"],
  ["/reports", "staff.common.pages.reports"],
  ["/claims", "staff.common.pages.claims"],
  ["/buyers", "staff.common.pages.buyers"],
  ["/imports", "staff.common.pages.imports"],
  ["/rates", "staff.common.pages.rates"],
  ["/settings", "staff.common.pages.settings"],
  ["/team", "staff.common.pages.team"],
  ["/log", "staff.common.pages.log"],
];

export function OfficeFrame({ user }: { user: User }): ReactNode {
  const t = useT();
  const section = `/${usePathname().split("/")[1]}`;
  useChangeStream(api.system.events);
  const signOut = useAction(api.account.signOut, { onSuccess: forgetSession });
  const update = useAction(api.account.update, {
    onSuccess: (saved) => useStaffSession.setState({ user: saved }),
  });

  return (
    <View className="flex-1">
      <View role="banner" className="border-b border-line bg-card py-2">
        <View className="w-full max-w-wide gap-1 self-center px-4">
          <View className="flex-row flex-wrap items-center gap-x-4">
            <Text
              variant="strong"
              className="grow text-deep"
            >{`${t("common.appName")} · ${t("staff.common.title")}`}</Text>
            <LanguagePicker onChange={(language) => update.mutate({ language })} />
            <Text variant="muted">{user.email}</Text>
            <Button
              small
              variant="plain"
              icon="log-out-outline"
              label={t("account.signOut")}
              onPress={() => signOut.mutate(undefined)}
            />
          </View>
          <ActionError action={signOut.error ? signOut : update} />
          <View
            role="navigation"
            aria-label={t("common.tabs.label")}
            className="flex-row overflow-x-auto lg:flex-wrap"
          >
            {PAGES.map(([path, label]) => (
              <Button
                key={path}
                small
                href={path}
                label={t(label)}
                variant={path === section ? "primary" : "plain"}
                aria-current={path === section ? "page" : undefined}
              />
            ))}
          </View>
        </View>
      </View>
      <View role="main" className="flex-1">
        <Slot />
      </View>
    </View>
  );
}

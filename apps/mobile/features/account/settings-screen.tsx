import { useAction, useT } from "@car-auction/client";
import { THEMES } from "@car-auction/contract/account";
import {
  ActionError,
  Button,
  Card,
  ConfirmSheet,
  Fact,
  LanguagePicker,
  OfflineNotice,
  Screen,
  Section,
  Segments,
  Text,
  toast,
} from "@car-auction/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { NotificationSettings } from "@/features/notifications/notification-settings";
import { api } from "@/lib/api";
import { useUser } from "@/lib/current-user";
import { forgetSession, rememberUser } from "@/lib/session";
import { ProfileForm } from "./profile-form";

function LeaveButtons(): ReactNode {
  const t = useT();
  const [deleting, setDeleting] = useState(false);
  const leave = (): Promise<void> => {
    // Whoever signs in next starts at Auctions.
    router.dismissTo("/");
    return forgetSession();
  };
  // Signing out waits for the server, which must revoke the token and stop this phone's pushes.
  const signOut = useAction(api.account.signOut, { onSuccess: leave });
  const deleteAccount = useAction(api.office.closeAccount, { onSuccess: leave });
  return (
    <>
      <ActionError action={signOut} />
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t("account.signOut")}
        busy={signOut.isPending}
        onPress={() => signOut.mutate(undefined)}
      />
      <Button
        variant="danger"
        label={t("office.deleteAccount")}
        onPress={() => setDeleting(true)}
      />
      <ConfirmSheet
        danger
        open={deleting}
        title={t("office.deleteAccount")}
        confirmLabel={t("office.deleteForGood")}
        action={deleteAccount}
        onConfirm={() => deleteAccount.mutate(undefined)}
        onClose={() => setDeleting(false)}
      >
        <Text>{t("office.deleteExplained")}</Text>
      </ConfirmSheet>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const t = useT();
  const user = useUser();
  const update = useAction(api.account.update, { onSuccess: rememberUser });
  return (
    <Screen back="/more" title={t("account.menu.settings")}>
      <OfflineNotice />
      <ActionError action={update} />
      <Card className="gap-1">
        <Text variant="label">{t("account.language")}</Text>
        <LanguagePicker onChange={(language) => update.mutate({ language })} />
        <Text variant="label" className="pt-2">
          {t("account.theme")}
        </Text>
        <Segments
          label={t("account.theme")}
          options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
          value={user.theme}
          onChange={(theme) => update.mutate({ theme })}
        />
        <Text variant="muted" className="pt-2">
          {t("account.textSize")}
        </Text>
      </Card>
      <NotificationSettings />
      <Section title={t("account.profile")}>
        <Card>
          <Fact label={t("account.email")} value={user.email} />
          <ProfileForm
            user={user}
            submitLabel={t("common.save")}
            onSaved={() => toast(t("common.saved"))}
          />
        </Card>
      </Section>
      <LeaveButtons />
    </Screen>
  );
}

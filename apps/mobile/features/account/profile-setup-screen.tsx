import { useAction, useT } from "@car-auction/client";
import type { User } from "@car-auction/contract/account";
import { ActionError, Button } from "@car-auction/ui";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { forgetSession } from "@/lib/session";
import { Doorway } from "./doorway";
import { ProfileForm } from "./profile-form";

export function ProfileSetupScreen({ user }: { user: User }): ReactNode {
  const t = useT();
  const signOut = useAction(api.account.signOut, { onSuccess: forgetSession });
  return (
    <Doorway title={t("account.profileTitle")}>
      <ProfileForm user={user} submitLabel={t("common.continue")} />
      <ActionError action={signOut} />
      <Button
        small
        variant="plain"
        label={t("account.changeEmail")}
        busy={signOut.isPending}
        onPress={() => signOut.mutate(undefined)}
      />
    </Doorway>
  );
}

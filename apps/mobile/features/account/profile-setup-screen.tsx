import { useT } from "@car-auction/client";
import type { User } from "@car-auction/contract/account";
import { Button } from "@car-auction/ui";
import type { ReactNode } from "react";
import { forgetSession } from "@/lib/session";
import { Doorway } from "./doorway";
import { ProfileForm } from "./profile-form";

export function ProfileSetupScreen({ user }: { user: User }): ReactNode {
  const t = useT();
  return (
    <Doorway title={t("account.profileTitle")}>
      <ProfileForm user={user} submitLabel={t("common.continue")} />
      <Button small variant="plain" label={t("account.changeEmail")} onPress={forgetSession} />
    </Doorway>
  );
}

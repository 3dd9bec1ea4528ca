import { useT } from "@car-auction/client";
import { EmailSignIn } from "@car-auction/ui";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { beginSession } from "@/lib/session";
import { Doorway } from "./doorway";
import { ProviderButton } from "./provider-button";

export function WelcomeScreen(): ReactNode {
  return (
    <Doorway title={useT()("account.signInTitle")}>
      <EmailSignIn api={api} onSignedIn={beginSession} />
      <ProviderButton />
    </Doorway>
  );
}

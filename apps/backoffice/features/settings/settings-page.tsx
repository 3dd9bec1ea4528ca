import { useT } from "@car-auction/client";
import { Loaded, Screen, Section } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { BankForm } from "./bank-form";
import { Holidays } from "./holidays";

export function SettingsPage(): ReactNode {
  const t = useT();
  const query = useQuery(api.staff.settings.bank.queryOptions());
  return (
    <Screen wide title={t("staff.common.pages.settings")}>
      <Section title={t("staff.settings.bank")}>
        <Loaded query={query}>{({ bank }) => <BankForm bank={bank} />}</Loaded>
      </Section>
      <Section title={t("staff.settings.holidays")}>
        <Holidays />
      </Section>
    </Screen>
  );
}

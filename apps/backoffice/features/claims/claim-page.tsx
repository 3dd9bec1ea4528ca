import { useAction, useT } from "@car-auction/client";
import type { StaffClaim } from "@car-auction/contract/claims-staff";
import { isClosed } from "@car-auction/rules/claims";
import { ActionError, Card, Loaded, Screen, Section, Select } from "@car-auction/ui";
import {
  BeforeAfter,
  ClaimDetails,
  ClaimStatusBadge,
  ExportClaim,
  Thread,
} from "@car-auction/ui/evidence";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { mediaLinks } from "@/features/media/links";
import { BuyerLink, TextLink } from "@/features/shell/links";
import { api } from "@/lib/api";
import { NOBODY, useAssignees } from "./assignees";
import { Decisions } from "./decisions";
import { Waiting } from "./waiting";
import { Notes, Reply } from "./writing";

function Handling({ claim }: { claim: StaffClaim }): ReactNode {
  const t = useT();
  const assign = useAction(api.staff.claims.assign);
  return (
    <Card className="flex-row flex-wrap items-center justify-between gap-x-6">
      <View>
        <ClaimStatusBadge status={claim.status} />
      </View>
      <Waiting claim={claim} />
      <BuyerLink buyer={claim.buyer} />
      <TextLink href={`/cars/${claim.carId}`} text={claim.carName} detail={claim.car.vin} />
      <Select<string>
        className="min-w-[12rem]"
        label={t("staff.claims.assignee")}
        options={useAssignees()}
        value={claim.assigneeId ?? NOBODY}
        onChange={(chosen) =>
          assign.mutate({ id: claim.id, assigneeId: chosen === NOBODY ? null : chosen })
        }
      />
      <ActionError action={assign} />
    </Card>
  );
}

function ClaimSections({ claim }: { claim: StaffClaim }): ReactNode {
  const t = useT();
  const isOpen = !isClosed(claim.status);
  return (
    <>
      <Handling claim={claim} />
      {isOpen && <Decisions claim={claim} />}
      <BeforeAfter links={mediaLinks} claim={claim} />
      <View className="gap-4 lg:flex-row">
        <View className="gap-4 lg:flex-[3]">
          <Section title={t("claims.thread.title")}>
            <Thread
              links={mediaLinks}
              messages={claim.messages}
              reader="staff"
              names={{
                user: claim.buyer.name || claim.buyer.email,
                staff: t("claims.thread.staff"),
              }}
            />
          </Section>
          {isOpen && <Reply claim={claim} />}
          <Notes claim={claim} />
        </View>
        <View className="gap-4 lg:flex-[2]">
          <ClaimDetails claim={claim} />
        </View>
      </View>
    </>
  );
}

export function ClaimPage(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(api.staff.claims.get.queryOptions({ input: { id } }));
  return (
    <Screen
      wide
      back="/claims"
      title={query.data ? t("claims.numbered", { number: query.data.number }) : t("claims.claim")}
      subtitle={query.data && t(`claims.type.${query.data.type}`)}
      actions={
        <ExportClaim
          links={mediaLinks}
          linkIn={(language) => api.staff.claims.exportLink.call({ id, language })}
        />
      }
    >
      <Loaded query={query}>{(claim) => <ClaimSections key={claim.id} claim={claim} />}</Loaded>
    </Screen>
  );
}

import { useT } from "@car-auction/client";
import type { Claim } from "@car-auction/contract/claim";
import { isClosed } from "@car-auction/rules/claims";
import {
  Card,
  MenuRow,
  Notice,
  QueryFallback,
  Screen,
  ScreenHeader,
  Segments,
  StaleNotice,
} from "@car-auction/ui";
import {
  BeforeAfter,
  ClaimDetails,
  ClaimStatusBadge,
  ConversationScreen,
  ExportClaim,
  Thread,
} from "@car-auction/ui/evidence";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ComponentProps, type ReactNode, useState } from "react";
import { View } from "react-native";
import { mediaLinks } from "@/features/media/links";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { useReplyDue } from "./claim-card";
import { Composer, UnsentBubble } from "./composer";
import { type Outbox, useOutbox } from "./outbox";
import { useReading } from "./reading";
import { Reopen } from "./reopen";

const PARTS = ["title", "evidence"] as const;
type Part = (typeof PARTS)[number];

function Conversation({ claim, outbox }: { claim: Claim; outbox: Outbox }): ReactNode {
  const t = useT();
  const due = useReplyDue(claim);
  return (
    <>
      <Thread
        links={mediaLinks}
        messages={claim.messages}
        reader="user"
        names={{ user: t("claims.thread.you"), staff: t("claims.thread.staff") }}
        firstUnread={useReading(claim)}
      />
      {outbox.unsent.map((message) => (
        <UnsentBubble key={message.clientId} outbox={outbox} message={message} />
      ))}
      {due && <Notice icon="time-outline" tone={due.late ? "warning" : "info"} text={due.text} />}
      {isClosed(claim.status) && <Reopen claim={claim} />}
    </>
  );
}

export function ClaimScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(api.claims.get.queryOptions({ input: { id }, ...keepOffline }));
  const claim = query.data;
  const outbox = useOutbox(id, claim);
  const [part, setPart] = useState<Part>("title");

  if (!claim) {
    return (
      <Screen back="/claims" title={t("claims.claim")}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const header: ComponentProps<typeof ScreenHeader> = {
    back: "/claims",
    title: claim.number,
    subtitle: `${t(`claims.type.${claim.type}`)} · ${claim.carName}`,
    actions: (
      <ExportClaim
        links={mediaLinks}
        linkIn={(language) => api.claims.exportLink.call({ id, language })}
      />
    ),
  };
  const switcher = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="shrink">
        <Segments<Part>
          label={t("claims.thread.view")}
          options={PARTS.map((value) => ({ value, label: t(`claims.thread.${value}`) }))}
          value={part}
          onChange={setPart}
        />
      </View>
      <View className="shrink">
        <ClaimStatusBadge status={claim.status} />
      </View>
    </View>
  );

  if (part === "evidence") {
    return (
      <Screen {...header} onRefresh={query.refetch}>
        {switcher}
        <StaleNotice query={query} />
        <BeforeAfter links={mediaLinks} claim={claim} />
        <ClaimDetails claim={claim} />
        <Card className="py-2">
          <MenuRow icon="car-sport-outline" label={claim.carName} href={`/cars/${claim.carId}`} />
        </Card>
      </Screen>
    );
  }
  return (
    <ConversationScreen
      header={
        <View className="gap-4">
          <ScreenHeader {...header} />
          {switcher}
        </View>
      }
      composer={!isClosed(claim.status) && <Composer outbox={outbox} />}
      endMark={outbox.unsent.length}
    >
      <Conversation claim={claim} outbox={outbox} />
      <StaleNotice query={query} />
    </ConversationScreen>
  );
}

import { useLocale, useT } from "@car-auction/client";
import type { Claim } from "@car-auction/contract/claim";
import { claimFacts, listingFacts, type Fact as Stated } from "@car-auction/locales/claim-facts";
import type { ClaimStatus } from "@car-auction/rules/claims";
import type { ReactNode } from "react";
import { Badge, type Tone } from "../badge";
import { Card, Section } from "../card";
import { Fact } from "../rows";
import { CarOutline } from "./car-outline";
import { Timeline } from "./timeline";

export const STATUS_TONES: Record<ClaimStatus, Tone> = {
  open: "info",
  in_review: "warning",
  resolved: "success",
  rejected: "danger",
};

export function ClaimStatusBadge({ status }: { status: ClaimStatus }): ReactNode {
  return <Badge text={useT()(`claims.status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function Facts({ facts }: { facts: Stated[] }): ReactNode {
  return facts.map(([label, value]) => <Fact key={label} label={label} value={value} />);
}

/** What is claimed, and the records that were gathered for it. */
export function ClaimDetails({ claim }: { claim: Claim }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const timelineLabel = t(claim.delay ? "claims.facts.timelineWhenFiled" : "cars.timeline");
  const hasOutline = claim.areas.length > 0 && claim.car.listing.vehicleType !== "motorcycle";
  return (
    <>
      <Section title={t("claims.facts.title")}>
        <Card>
          <Facts facts={claimFacts(claim, locale)} />
          {hasOutline && <CarOutline marked={claim.areas} />}
        </Card>
      </Section>
      <Section title={t("cars.listing")}>
        <Card>
          <Facts facts={listingFacts(claim.car, locale)} />
        </Card>
      </Section>
      <Section title={timelineLabel}>
        <Card>
          <Timeline label={timelineLabel} events={(claim.delay ?? claim.car).events} />
        </Card>
      </Section>
    </>
  );
}

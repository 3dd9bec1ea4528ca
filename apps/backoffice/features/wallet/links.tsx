import type { BuyerName } from "@car-auction/contract/wallet-staff";
import { MINUTE } from "@car-auction/rules/time";
import { Text } from "@car-auction/ui";
import { Link } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

/** Spread into a query whose answer holds signed links, which last ten minutes at the least. */
export const keepLinksFresh = { refetchInterval: 5 * MINUTE };

export function PageLink({ href, text }: { href: string; text: string }): ReactNode {
  return (
    <Link href={href} className="self-start py-1">
      <Text variant="label" className="text-deep underline">
        {text}
      </Text>
    </Link>
  );
}

export function FileLink({ url, text }: { url: string; text: string }): ReactNode {
  return (
    <a
      href={url}
      target="_blank"
      rel="noreferrer"
      className="self-start py-1 font-strong text-sm text-deep underline"
    >
      {text}
    </a>
  );
}

export function BuyerCell({ buyer }: { buyer: BuyerName }): ReactNode {
  return (
    <View>
      <PageLink href={`/buyers/${buyer.id}`} text={buyer.name || buyer.email} />
      <Text variant="caption">{buyer.email}</Text>
    </View>
  );
}

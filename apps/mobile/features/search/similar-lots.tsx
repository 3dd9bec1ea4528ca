import { useT } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { Section } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { api } from "@/lib/api";
import { LotCard } from "./lot-card";

/** An extra to the lot's page, so it shows nothing while loading or after a failure. */
export function SimilarLots({ lot }: { lot: Pick<Lot, "id"> }): ReactNode {
  const t = useT();
  const similar = useQuery(api.search.similar.queryOptions({ input: { id: lot.id } })).data?.items;
  if (!similar?.length) return null;
  return (
    <Section title={t("search.similar")}>
      <ScrollView horizontal className="-mx-4 grow-0">
        <View className="flex-row gap-3 px-4 pb-3">
          {similar.map((other) => (
            <View key={other.id} className="w-[304px]">
              <LotCard lot={other} />
            </View>
          ))}
        </View>
      </ScrollView>
    </Section>
  );
}

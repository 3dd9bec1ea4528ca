import { useT } from "@car-auction/client";
import type { Appearance } from "@car-auction/contract/vehicle-history";
import { Card, cn, Icon, Section, Tappable, Text } from "@car-auction/ui";
import { Facts } from "@car-auction/ui/evidence";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LotPhoto } from "@/features/lot/lot-photo";
import { useHistoryWording } from "./queries";

const PHOTOS_SHOWN = 3;

function Entry({ appearance, oldest }: { appearance: Appearance; oldest: boolean }): ReactNode {
  const t = useT();
  const words = useHistoryWording();
  const { lotId, lotNumber, usState, photos } = appearance;
  const date = words.listingDate(appearance);
  const place = `${words.place(appearance)} · ${t(`lot.state.${usState}`)}`;
  return (
    <View className="flex-row gap-3">
      <View aria-hidden className="items-center">
        <View className="mt-[6px] h-[12px] w-[12px] rounded-full bg-primary" />
        {!oldest && <View className="mt-[6px] w-[2px] flex-1 bg-line" />}
      </View>
      <View className={cn("flex-1 gap-2", !oldest && "pb-5")}>
        <Tappable
          href={`/lots/${lotId}`}
          label={`${date}, ${place}. ${t("reports.timeline.openLot", { lotNumber })}`}
          className="gap-2"
        >
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text variant="strong">{date}</Text>
              <Text variant="muted">{place}</Text>
            </View>
            <Icon name="chevron-forward-outline" size={18} color="muted" />
          </View>
          {photos.length > 0 && (
            <View className="flex-row gap-2">
              {photos.slice(0, PHOTOS_SHOWN).map((photo) => (
                <LotPhoto
                  key={photo}
                  lot={{ photos: [photo] }}
                  size="thumb"
                  className="aspect-[4/3] max-w-[50%] flex-1 rounded-xl"
                />
              ))}
            </View>
          )}
        </Tappable>
        <Facts facts={words.listingFacts(appearance)} />
      </View>
    </View>
  );
}

export function Timeline({ appearances }: { appearances: Appearance[] }): ReactNode {
  const t = useT();
  return (
    <Section title={t("reports.timeline.title")}>
      {appearances.length === 0 ? (
        <Card>
          <Text>{t("reports.timeline.empty")}</Text>
        </Card>
      ) : (
        <Card>
          <View>
            {[...appearances].reverse().map((appearance) => (
              <Entry
                key={`${appearance.lotId} ${appearance.at}`}
                appearance={appearance}
                oldest={appearance === appearances[0]}
              />
            ))}
          </View>
          <Text variant="caption">{t("reports.timeline.bidNote")}</Text>
        </Card>
      )}
    </Section>
  );
}

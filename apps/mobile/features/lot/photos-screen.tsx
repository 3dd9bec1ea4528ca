import { useT } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { lotName } from "@car-auction/rules/lot";
import { IconButton, QueryFallback, ScreenHeader, Text, useBottomClearance } from "@car-auction/ui";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { serverUrl } from "@/lib/origin";
import { useLot, usePhotos } from "./queries";
import { MAX_ZOOM, ZoomablePhoto } from "./zoomable-photo";

function Viewer({ lot, first }: { lot: Lot; first: number }): ReactNode {
  const t = useT();
  const photos = usePhotos(lot);
  const [wanted, setWanted] = useState(first);
  const [zoom, setZoom] = useState(1);
  const position = Math.max(0, Math.min(wanted, photos.length - 1));
  const label = t("lots.photoOf", { number: position + 1, total: photos.length });
  const turn = (step: number): void => {
    setWanted((position + step + photos.length) % photos.length);
    setZoom(1);
  };
  return (
    <>
      <ZoomablePhoto
        key={position}
        url={serverUrl(photos[position] ?? "")}
        label={label}
        zoom={zoom}
        onZoom={setZoom}
        onSwipe={turn}
      />
      <View className="items-center gap-2 pt-2" style={{ paddingBottom: useBottomClearance() }}>
        <Text variant="muted" aria-live="polite">
          {label}
        </Text>
        <View className="flex-row gap-[16px]">
          <IconButton
            icon="chevron-back-outline"
            label={t("lots.previousPhoto")}
            disabled={photos.length < 2}
            onPress={() => turn(-1)}
          />
          <IconButton
            icon="remove-outline"
            label={t("lots.zoomOut")}
            disabled={zoom === 1}
            onPress={() => setZoom(Math.max(1, zoom - 1))}
          />
          <IconButton
            icon="add-outline"
            label={t("lots.zoomIn")}
            disabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(Math.min(MAX_ZOOM, zoom + 1))}
          />
          <IconButton
            icon="chevron-forward-outline"
            label={t("lots.nextPhoto")}
            disabled={photos.length < 2}
            onPress={() => turn(1)}
          />
        </View>
      </View>
    </>
  );
}

export function PhotosScreen(): ReactNode {
  const t = useT();
  const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
  const lot = useLot(id);
  return (
    <View className="flex-1 bg-page">
      <View className="px-4 pb-3">
        <ScreenHeader back={`/lots/${id}`} title={lot.data ? lotName(lot.data) : t("lots.lot")} />
      </View>
      {lot.data ? (
        <Viewer lot={lot.data} first={Math.trunc(Number(at)) || 0} />
      ) : (
        <QueryFallback query={lot} />
      )}
    </View>
  );
}

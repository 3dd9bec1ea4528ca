import { useT } from "@car-auction/client";
import type { Claim } from "@car-auction/contract/claim";
import type { PhotoGroup } from "@car-auction/rules/cars";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Card, Section } from "../card";
import { Segments } from "../chip";
import { Tappable } from "../tappable";
import { Text } from "../text";
import type { MediaLinks } from "./media-links";
import { PhotoStepper, PhotoViewer } from "./photo-viewer";
import { PrivatePhoto } from "./private-photo";

interface PaneProps {
  links: MediaLinks;
  label: string;
  photos: string[];
  empty: string;
}

function Pane({ links, label, photos, empty }: PaneProps): ReactNode {
  const t = useT();
  const [chosen, onIndex] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const index = Math.min(chosen, photos.length - 1);
  const url = photos[index];
  const stepper = { label, index, onIndex };
  return (
    <View className="flex-1 gap-1">
      <Text variant="label">{label}</Text>
      {url ? (
        <Tappable
          label={t("media.photoOf", { label, position: index + 1, total: photos.length })}
          onPress={() => setEnlarged(true)}
        >
          <PrivatePhoto
            links={links}
            url={url}
            size="full"
            fit="contain"
            className="aspect-[4/3] rounded-xl"
          />
        </Tappable>
      ) : (
        <Text variant="muted">{empty}</Text>
      )}
      <PhotoStepper {...stepper} count={photos.length} />
      {enlarged && (
        <PhotoViewer
          {...stepper}
          links={links}
          photos={photos}
          onClose={() => setEnlarged(false)}
        />
      )}
    </View>
  );
}

/** The buyer's photos beside those taken on the way. Each side turns on its own, to match views. */
export function BeforeAfter({ links, claim }: { links: MediaLinks; claim: Claim }): ReactNode {
  const t = useT();
  const [group, setGroup] = useState<PhotoGroup>();
  const { photoGroups } = claim.car;
  const before = photoGroups.find((candidate) => candidate.group === group) ?? photoGroups[0];
  const after = claim.messages.flatMap(({ from, photos }) => (from === "user" ? photos : []));
  return (
    <Section title={t("claims.compare.title")}>
      <Card>
        {before && (
          <Segments<PhotoGroup>
            label={t("claims.compare.before")}
            options={photoGroups.map(({ group: value }) => ({
              value,
              label: t(`cars.group.${value}`),
            }))}
            value={before.group}
            onChange={setGroup}
          />
        )}
        <View className="flex-row gap-2">
          <Pane
            links={links}
            label={t("claims.compare.before")}
            photos={before?.photos ?? []}
            empty={t("claims.compare.noBefore")}
          />
          <Pane
            links={links}
            label={t("claims.compare.after")}
            photos={after}
            empty={t("claims.compare.noAfter")}
          />
        </View>
      </Card>
    </Section>
  );
}

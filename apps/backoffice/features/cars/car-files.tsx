import { useAction, useT } from "@car-auction/client";
import type { CarDetail } from "@car-auction/contract/car";
import { carDocumentSchema } from "@car-auction/contract/cars-staff";
import { DOCUMENT_KINDS, PHOTO_GROUPS, type PhotoGroup } from "@car-auction/rules/cars";
import { mediaIdOf } from "@car-auction/rules/media";
import {
  ActionError,
  Card,
  ConfirmSheet,
  FormField,
  MenuRow,
  Notice,
  Section,
  Segments,
  Text,
} from "@car-auction/ui";
import { PhotoGrid, useOpenMedia } from "@car-auction/ui/evidence";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { mediaLinks } from "@/features/media/links";
import { PHOTO_TYPES, useUploader } from "@/features/media/upload";
import { api } from "@/lib/api";
import { FileButton } from "@/lib/inputs";
import { TakeBack } from "./take-back";

function RemoveFile({ car, url, name }: { car: CarDetail; url: string; name: string }): ReactNode {
  const t = useT();
  const remove = useAction(api.staff.cars.removeFile);
  const mediaId = mediaIdOf(url);
  if (!mediaId) return null;
  return (
    <TakeBack
      label={t("staff.cars.removeFile", { name })}
      action={remove}
      input={{ id: car.id, mediaId }}
    />
  );
}

function PhotoGroupCard({ car, group }: { car: CarDetail; group: PhotoGroup }): ReactNode {
  const t = useT();
  const attach = useAction(api.staff.cars.addPhotos);
  const { upload, busy, problems } = useUploader((photos) =>
    attach.mutate({ id: car.id, group, photos }),
  );
  const label = t(`cars.photosAt.${group}`);
  const photos = car.photoGroups.find((kept) => kept.group === group)?.photos ?? [];
  return (
    <Card role="group" aria-label={label}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{label}</Text>
        <FileButton
          multiple
          accept={PHOTO_TYPES}
          label={t("staff.cars.addPhotos")}
          busy={busy || attach.isPending}
          onPick={upload}
        />
      </View>
      {photos.length > 0 && (
        <PhotoGrid
          links={mediaLinks}
          label={label}
          photos={photos}
          corner={(url, name) => <RemoveFile car={car} url={url} name={name} />}
        />
      )}
      {problems.length > 0 && <Notice tone="danger" text={problems.join("\n")} />}
      <ActionError action={attach} />
    </Card>
  );
}

export function CarPhotos({ car }: { car: CarDetail }): ReactNode {
  return (
    <Section title={useT()("cars.photos")}>
      {PHOTO_GROUPS.map((group) => (
        <PhotoGroupCard key={group} car={car} group={group} />
      ))}
    </Section>
  );
}

function AddDocument({ carId }: { carId: string }): ReactNode {
  const t = useT();
  const [url, setUrl] = useState<string>();
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(carDocumentSchema) });
  const kind = useController({ control, name: "kind" }).field;
  const attach = useAction(api.staff.cars.addDocument, { onSuccess: () => setUrl(undefined) });
  const { upload, busy, problems } = useUploader(([uploaded], [file]) => {
    reset({ name: file?.name.replace(/\.pdf$/i, ""), kind: "other" });
    setUrl(uploaded);
  });
  const label = t("staff.cars.addDocument");
  return (
    <>
      <FileButton accept="application/pdf" label={label} busy={busy} onPick={upload} />
      {problems.length > 0 && <Notice tone="danger" text={problems.join("\n")} />}
      <ConfirmSheet
        open={url !== undefined}
        title={label}
        confirmLabel={t("common.save")}
        action={attach}
        onConfirm={handleSubmit((paper) => url && attach.mutate({ id: carId, url, ...paper }))}
        onClose={() => setUrl(undefined)}
      >
        <FormField control={control} name="name" label={t("staff.cars.documentName")} />
        <Segments
          label={t("staff.cars.documentKind")}
          options={DOCUMENT_KINDS.map((value) => ({
            value,
            label: t(`cars.documentKind.${value}`),
          }))}
          value={kind.value}
          onChange={kind.onChange}
        />
      </ConfirmSheet>
    </>
  );
}

export function CarDocuments({ car }: { car: CarDetail }): ReactNode {
  const t = useT();
  const openMedia = useOpenMedia(mediaLinks);
  return (
    <>
      {car.documents.map(({ id, name, kind, url }) => (
        <View key={id} className="flex-row items-center gap-2">
          <View className="flex-1">
            <MenuRow
              icon="document-text-outline"
              label={name}
              detail={t(`cars.documentKind.${kind}`)}
              onPress={() => openMedia(url)}
            />
          </View>
          <RemoveFile car={car} url={url} name={name} />
        </View>
      ))}
      <AddDocument carId={car.id} />
    </>
  );
}

import { useAction, useLocale, useOnline, useT } from "@car-auction/client";
import type { StaffClaim } from "@car-auction/contract/claims-staff";
import { LANGUAGE_NAMES } from "@car-auction/locales";
import { LIMITS } from "@car-auction/rules/limits";
import {
  ActionError,
  Button,
  Card,
  Field,
  IconButton,
  Notice,
  OfflineNotice,
  Section,
  Text,
} from "@car-auction/ui";
import { PhotoGrid } from "@car-auction/ui/evidence";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { mediaLinks } from "@/features/media/links";
import { PHOTO_TYPES, useUploader } from "@/features/media/upload";
import { api } from "@/lib/api";
import { FileButton } from "@/lib/inputs";

function useLengthProblem(text: string): string | undefined {
  const t = useT();
  const limit = LIMITS.messageLength;
  return text.trim().length > limit ? t("claims.thread.tooLong", { limit }) : undefined;
}

export function Reply({ claim }: { claim: StaffClaim }): ReactNode {
  const t = useT();
  const online = useOnline();
  const [text, setText] = useState("");
  const [photos, setPhotos] = useState<string[]>([]);
  const problem = useLengthProblem(text);
  const { upload, busy, problems } = useUploader((urls) =>
    setPhotos((kept) => [...new Set([...kept, ...urls])]),
  );
  const reply = useAction(api.staff.claims.reply, {
    onSuccess() {
      setText("");
      setPhotos([]);
    },
  });
  return (
    <Card>
      <Field
        multiline
        label={t("staff.claims.reply")}
        hint={`${t("staff.claims.buyerLanguage")}: ${LANGUAGE_NAMES[claim.buyer.language]}`}
        value={text}
        onChangeText={setText}
        error={problem}
      />
      {photos.length > 0 && (
        <PhotoGrid
          links={mediaLinks}
          label={t("staff.claims.reply")}
          photos={photos}
          corner={(url, name) => (
            <IconButton
              icon="close-outline"
              label={t("staff.cars.removeFile", { name })}
              onPress={() => setPhotos(photos.filter((other) => other !== url))}
            />
          )}
        />
      )}
      {problems.length > 0 && <Notice tone="danger" text={problems.join("\n")} />}
      <ActionError action={reply} />
      <OfflineNotice />
      <View className="flex-row flex-wrap justify-between gap-2">
        <FileButton
          multiple
          accept={PHOTO_TYPES}
          label={t("claims.thread.attach")}
          busy={busy}
          onPick={upload}
        />
        <Button
          small
          label={t("staff.claims.sendReply")}
          busy={reply.isPending}
          disabled={!online || busy || Boolean(problem) || (!text.trim() && photos.length === 0)}
          onPress={() => reply.mutate({ id: claim.id, text, photos })}
        />
      </View>
    </Card>
  );
}

export function Notes({ claim }: { claim: StaffClaim }): ReactNode {
  const { t, format } = useLocale();
  const [text, setText] = useState("");
  const problem = useLengthProblem(text);
  const add = useAction(api.staff.claims.addNote, { onSuccess: () => setText("") });
  return (
    <Section title={t("staff.claims.notes")}>
      <Card>
        {claim.notes.map((note) => (
          <View key={note.id} className="rounded-2xl bg-warning-tint p-3">
            <Text selectable>{note.text}</Text>
            <Text variant="caption">{`${note.author} · ${format.dateTime(note.at)}`}</Text>
          </View>
        ))}
        <Field
          multiline
          inputClassName="min-h-[72px]"
          label={t("staff.claims.note")}
          hint={t("staff.claims.notesHint")}
          value={text}
          onChangeText={setText}
          error={problem}
        />
        <ActionError action={add} />
        <Button
          small
          variant="secondary"
          icon="lock-closed-outline"
          className="self-end"
          label={t("staff.claims.addNote")}
          busy={add.isPending}
          disabled={!text.trim() || Boolean(problem)}
          onPress={() => add.mutate({ id: claim.id, text })}
        />
      </Card>
    </Section>
  );
}

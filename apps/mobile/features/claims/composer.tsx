import { useErrorText, useT } from "@car-auction/client";
import { CLAIM_LIMITS } from "@car-auction/rules/claims";
import { LIMITS } from "@car-auction/rules/limits";
import { Button, Field, IconButton, Notice } from "@car-auction/ui";
import { Bubble } from "@car-auction/ui/evidence";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { PhotoSlot } from "@/features/media/photo-slot";
import { PhotoSlots } from "@/features/media/photo-slots";
import type { Outbox, Unsent } from "./outbox";

/** About as much as one line of the field holds. */
const SHORT_TEXT = 24;

export function Composer({ outbox: { writing, write, send } }: { outbox: Outbox }): ReactNode {
  const t = useT();
  const [attaching, setAttaching] = useState(false);
  const [preparing, setPreparing] = useState(false);
  const { text, photoIds } = writing;
  const tooLong = text.trim().length > LIMITS.messageLength;
  const isEmpty = text.trim() === "" && photoIds.length === 0;
  const isShort = text.length <= SHORT_TEXT && !text.includes("\n");
  const showsPhotos = attaching || preparing || photoIds.length > 0;
  return (
    <>
      {showsPhotos && (
        <PhotoSlots
          inOneLine
          max={CLAIM_LIMITS.photosPerMessage}
          photoIds={photoIds}
          onChange={(chosen) => write({ photoIds: chosen })}
          onPreparing={setPreparing}
        />
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          variant="plain"
          icon="camera-outline"
          label={t("claims.thread.attach")}
          aria-expanded={showsPhotos}
          onPress={() => setAttaching(!attaching)}
        />
        <Field
          hideLabel
          multiline
          numberOfLines={isShort ? 1 : 3}
          className="flex-1"
          inputClassName="max-h-[140px] min-h-[48px]"
          label={t("claims.thread.message")}
          placeholder={t("claims.thread.message")}
          value={text}
          onChangeText={(typed) => write({ text: typed })}
          error={tooLong ? t("claims.thread.tooLong", { limit: LIMITS.messageLength }) : undefined}
        />
        <IconButton
          variant="primary"
          icon="arrow-up-outline"
          label={t("claims.thread.send")}
          disabled={isEmpty || tooLong || preparing}
          onPress={() => {
            setAttaching(false);
            send();
          }}
        />
      </View>
    </>
  );
}

export function UnsentBubble({ outbox, message }: { outbox: Outbox; message: Unsent }): ReactNode {
  const t = useT();
  const errorText = useErrorText();
  const { sending, error } = outbox.tries[message.clientId] ?? {};
  const caption = t(sending ? "claims.thread.sending" : "claims.thread.notSent");
  return (
    <View className="gap-1">
      <Bubble own text={message.text} caption={caption}>
        {message.photoIds.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {message.photoIds.map((photoId, index) => (
              <PhotoSlot key={photoId} photoId={photoId} position={index + 1} />
            ))}
          </View>
        )}
      </Bubble>
      {error ? <Notice tone="danger" text={errorText(error)} /> : null}
      {!sending && (
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            small
            variant="plain"
            label={t("common.remove")}
            onPress={() => outbox.drop(message)}
          />
          <Button
            small
            icon="refresh-outline"
            label={t("common.retry")}
            onPress={() => outbox.retry(message)}
          />
        </View>
      )}
    </View>
  );
}

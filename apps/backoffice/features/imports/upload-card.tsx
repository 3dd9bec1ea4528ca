import { errorDataOf, useOnline, useT } from "@car-auction/client";
import { LIMITS } from "@car-auction/rules/limits";
import { SOURCE_NAMES, SOURCES, type Source } from "@car-auction/rules/vocabulary";
import {
  ActionError,
  Button,
  Card,
  Notice,
  OfflineNotice,
  Segments,
  Text,
  Toggle,
} from "@car-auction/ui";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { api, queryClient } from "@/lib/api";
import { FileButton } from "@/lib/inputs";
import { ProgressBar } from "./progress-bar";
import { type LotFile, sendLotFile } from "./send-file";
import { SkippedRows } from "./skipped-rows";

const limitMb = LIMITS.lotFileBytes / 2 ** 20;

export function UploadCard(): ReactNode {
  const t = useT();
  const online = useOnline();
  const [source, setSource] = useState<Source>("A");
  const [full, setFull] = useState(false);
  const [file, setFile] = useState<File | null>(null);
  const [sent, setSent] = useState(0);
  const upload = useMutation({
    mutationFn: (lotFile: LotFile) => sendLotFile(lotFile, setSent),
    onMutate: () => setSent(0),
    onSuccess: () => setFile(null),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: api.staff.imports.key() });
    },
  });
  const isTooLarge = file !== null && file.size > LIMITS.lotFileBytes;
  // A held listing has its own notice on the page, with the choice to make.
  const isHeld = "importId" in errorDataOf(upload.error);

  return (
    <Card>
      <Text variant="heading">{t("staff.imports.upload.title")}</Text>
      <Segments
        label={t("staff.imports.auction")}
        value={source}
        onChange={(value: Source) => setSource(value)}
        options={SOURCES.map((value) => ({ value, label: SOURCE_NAMES[value] }))}
      />
      <Text variant="muted">{t(`staff.imports.upload.hint.${source}`, { limitMb })}</Text>
      <View className="flex-row flex-wrap items-center gap-3">
        <FileButton
          label={t("staff.imports.upload.choose")}
          accept=".csv,.tsv,.txt,.xlsx"
          onPick={([picked]) => {
            if (upload.isPending) return;
            upload.reset();
            setFile(picked ?? null);
          }}
        />
        {file && <Text className="shrink">{file.name}</Text>}
      </View>
      <View className="max-w-[40rem]">
        <Toggle
          label={t("staff.imports.full")}
          detail={t("staff.imports.upload.fullHint")}
          checked={full}
          onChange={setFull}
        />
      </View>
      {isTooLarge && <Notice tone="danger" text={t("errors.IMPORT_TOO_LARGE", { limitMb })} />}
      {!isHeld && <ActionError action={upload} />}
      <OfflineNotice />
      <Button
        className="self-start"
        icon="cloud-upload-outline"
        label={t("staff.imports.upload.start")}
        busy={upload.isPending}
        disabled={!file || isTooLarge || !online}
        onPress={() => file && upload.mutate({ file, source, full })}
      />
      {upload.isPending && sent < 1 && (
        <ProgressBar label={t("staff.imports.upload.sending")} share={sent} />
      )}
      <View aria-live="polite">
        {upload.isPending && sent === 1 && <Notice text={t("staff.imports.upload.working")} />}
        {upload.data && (
          <Notice
            tone="success"
            title={t("staff.imports.upload.done", { fileName: upload.data.fileName })}
            text={t("staff.imports.upload.summary", { ...upload.data })}
          />
        )}
      </View>
      {upload.data && upload.data.skippedCount > 0 && <SkippedRows lotImport={upload.data} />}
    </Card>
  );
}

import { useAction, useOnline, useT } from "@car-auction/client";
import { MAX_PROVIDER_PAGES, type StaffReport } from "@car-auction/contract/reports-staff";
import type { Provider } from "@car-auction/contract/vehicle-history";
import { LIMITS } from "@car-auction/rules/limits";
import {
  ActionError,
  Button,
  Card,
  Notice,
  OfflineNotice,
  Segments,
  Text,
  toast,
} from "@car-auction/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { api } from "@/lib/api";
import { FileButton } from "@/lib/inputs";
import { FailOrder } from "./fail-order";
import { providerForm, type TypedProvider } from "./forms";
import { ProviderFields } from "./provider-fields";

const ATTACH = "attach";
const WITHOUT = "without";

function asTyped(provider?: Provider): TypedProvider {
  const facts = provider?.facts;
  return {
    providerName: provider?.name ?? "",
    titleBrands: facts?.titleBrands ?? [],
    accidents: String(facts?.accidents ?? ""),
    owners: String(facts?.owners ?? ""),
    odometerReadings: (facts?.odometerReadings ?? []).map(({ date, miles }) => ({
      date,
      miles: String(miles),
    })),
  };
}

export function ReleaseForm({ report: { id, held, buyer } }: { report: StaffReport }): ReactNode {
  const t = useT();
  const online = useOnline();
  /** One of the two constants, or the id of a held PDF. */
  const [source, setSource] = useState(held[0]?.fileId ?? ATTACH);
  const [file, setFile] = useState<File>();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(providerForm),
    defaultValues: asTyped(held[0]),
  });
  const release = useAction(api.staff.reports.release, {
    onSuccess: () => toast(t("staff.reports.release.done")),
  });
  const heldAs = (chosen: string) => held.find(({ fileId }) => fileId === chosen);
  const reused = heldAs(source);
  const tooLarge = file !== undefined && file.size > LIMITS.pdfBytes;

  const choose = (chosen: string): void => {
    // A held PDF's facts belong to that PDF.
    if (chosen !== source && (reused || heldAs(chosen))) reset(asTyped(heldAs(chosen)));
    release.reset();
    setSource(chosen);
  };
  const releaseWithProvider = handleSubmit(({ providerName, ...facts }) =>
    release.mutate({
      id,
      providerName,
      findings: JSON.stringify(facts),
      ...(reused ? { reuseFileId: reused.fileId } : { file }),
    }),
  );

  return (
    <Card>
      <Text variant="heading">{t("staff.reports.release.source")}</Text>
      {held.length > 0 && <Notice text={t("staff.reports.release.held")} />}
      <Segments
        label={t("staff.reports.release.source")}
        value={source}
        onChange={choose}
        options={[
          ...held.map((pdf) => ({
            value: pdf.fileId,
            label: t("staff.reports.release.reuse", { at: pdf.obtainedAt }),
          })),
          { value: ATTACH, label: t("staff.reports.release.attach") },
          { value: WITHOUT, label: t("staff.reports.release.without") },
        ]}
      />
      {reused && (
        <Button
          small
          variant="secondary"
          icon="open-outline"
          className="self-start"
          label={t("staff.reports.release.view")}
          onPress={() => window.open(reused.url)}
        />
      )}
      {source === ATTACH && (
        <View className="flex-row flex-wrap items-center gap-3">
          <FileButton
            label={t("staff.reports.release.file")}
            accept="application/pdf,.pdf"
            onPick={([picked]) => setFile(picked)}
          />
          <Text variant={file ? "label" : "muted"} className="shrink">
            {file?.name ??
              t("staff.reports.release.fileHint", {
                limit: LIMITS.pdfBytes,
                pages: MAX_PROVIDER_PAGES,
              })}
          </Text>
        </View>
      )}
      {source === ATTACH && tooLarge && (
        <Notice tone="danger" text={t("errors.PDF_TOO_LARGE", { limit: LIMITS.pdfBytes })} />
      )}
      {source === WITHOUT ? (
        <Text variant="muted">{t("staff.reports.release.withoutHint")}</Text>
      ) : (
        <ProviderFields control={control} />
      )}
      <ActionError action={release} />
      <OfflineNotice />
      <View className="flex-row flex-wrap justify-between gap-3 border-t border-line pt-3">
        <Button
          label={t("staff.reports.release.submit")}
          busy={release.isPending}
          disabled={!online || (source === ATTACH && (!file || tooLarge))}
          onPress={() => (source === WITHOUT ? release.mutate({ id }) : releaseWithProvider())}
        />
        <FailOrder id={id} language={buyer.language} />
      </View>
    </Card>
  );
}

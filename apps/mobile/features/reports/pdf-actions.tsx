import { useOnline, useT } from "@car-auction/client";
import type { Report } from "@car-auction/contract/report";
import { Button, OfflineNotice, toast } from "@car-auction/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { openFile } from "@/lib/open-file";
import { LINK_FRESH_FOR } from "./queries";
import { sharePdf } from "./share-pdf";

export function PdfActions({
  query,
  vin,
}: {
  query: UseQueryResult<Report>;
  vin: string;
}): ReactNode {
  const t = useT();
  const online = useOnline();
  const [busy, setBusy] = useState<"open" | "share" | null>(null);

  async function withLink(
    task: "open" | "share",
    act: (link: string) => Promise<void>,
  ): Promise<void> {
    setBusy(task);
    try {
      // A browser lets a tap open a tab only at once, so a link that is still good is not renewed.
      const fresh = Date.now() - query.dataUpdatedAt < LINK_FRESH_FOR;
      const { data } = fresh ? query : await query.refetch({ throwOnError: true });
      if (data?.fileUrl) await act(data.fileUrl);
    } catch {
      toast(t("reports.pdf.failed"), { failed: true });
    } finally {
      setBusy(null);
    }
  }

  return (
    <>
      <OfflineNotice />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          icon="document-text-outline"
          label={t("reports.pdf.open")}
          busy={busy === "open"}
          disabled={!online}
          onPress={() => withLink("open", openFile)}
        />
        <Button
          className="grow"
          variant="secondary"
          icon="share-outline"
          label={t("common.share")}
          busy={busy === "share"}
          disabled={!online}
          onPress={() => withLink("share", (link) => sharePdf(link, `${vin}.pdf`))}
        />
      </View>
    </>
  );
}

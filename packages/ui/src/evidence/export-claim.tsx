import { useOnline, useT } from "@car-auction/client";
import { LANGUAGE_NAMES } from "@car-auction/locales";
import { LANGUAGES, type Language } from "@car-auction/rules/vocabulary";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Button, IconButton } from "../button";
import { Segments } from "../chip";
import { ActionError, OfflineNotice } from "../notice";
import { Sheet } from "../sheet";
import { Text } from "../text";
import type { MediaLinks } from "./media-links";

interface ExportClaimProps {
  links: MediaLinks;
  linkIn(language: Language): Promise<{ url: string }>;
}

/** Starts in English, which is what a US carrier or insurer reads. */
export function ExportClaim({ links, linkIn }: ExportClaimProps): ReactNode {
  const t = useT();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const [language, setLanguage] = useState<Language>("en");
  const action = useMutation({
    mutationFn: async () => links.open((await linkIn(language)).url),
    onSuccess: () => setOpen(false),
  });
  const title = t("claims.pdf.export");
  return (
    <>
      <IconButton icon="download-outline" label={title} onPress={() => setOpen(true)} />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <Text>{t("claims.pdf.hint")}</Text>
        <Segments<Language>
          label={t("account.language")}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={setLanguage}
        />
        <ActionError action={action} />
        <OfflineNotice />
        <Button
          label={t("claims.pdf.open")}
          icon="document-text-outline"
          busy={action.isPending}
          disabled={!online}
          onPress={() => action.mutate()}
        />
      </Sheet>
    </>
  );
}

import { useAction, useLocale } from "@car-auction/client";
import type { LotImport } from "@car-auction/contract/imports-staff";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { Button, ConfirmSheet, Notice, Text } from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { useProblemText } from "./problem-text";

const DECISIONS = ["confirm", "discard"] as const;

export function HeldListing({ lotImport }: { lotImport: LotImport }): ReactNode {
  const { t, format } = useLocale();
  const problemText = useProblemText();
  const [decision, setDecision] = useState<(typeof DECISIONS)[number] | null>(null);
  const decide = useAction(api.staff.imports.decide, { onSuccess: () => setDecision(null) });
  const { id, source, fileName, createdAt } = lotImport;
  const auction = SOURCE_NAMES[source];
  const origin = fileName ?? t("staff.imports.origin.feed");

  return (
    <Notice
      tone="warning"
      title={`${auction} · ${origin} · ${format.dayTime(createdAt)}`}
      text={problemText(lotImport)}
    >
      <View className="flex-row flex-wrap gap-2">
        {DECISIONS.map((choice) => (
          <Button
            key={choice}
            small
            variant="raised"
            label={t(`staff.imports.held.${choice}`)}
            onPress={() => setDecision(choice)}
          />
        ))}
      </View>
      {decision && (
        <ConfirmSheet
          open
          danger={decision === "confirm"}
          title={t(`staff.imports.held.${decision}`)}
          confirmLabel={t("common.confirm")}
          action={decide}
          onConfirm={() => decide.mutate({ id, decision })}
          onClose={() => setDecision(null)}
        >
          <Text>{t(`staff.imports.held.${decision}Effect`, { auction })}</Text>
        </ConfirmSheet>
      )}
    </Notice>
  );
}

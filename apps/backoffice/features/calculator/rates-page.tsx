import { useT } from "@car-auction/client";
import { draftOf } from "@car-auction/contract/rate-draft";
import type { RateVersion } from "@car-auction/contract/rates";
import { compareRates } from "@car-auction/rules/rate-changes";
import { RATE_TABLES } from "@car-auction/rules/rate-checks";
import {
  Button,
  cn,
  Notice,
  QueryFallback,
  Screen,
  Segments,
  StaleNotice,
  Text,
  toast,
} from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { FeesEditor } from "./fees-editor";
import { Preview } from "./preview";
import { withProblemCount } from "./problem-text";
import { RulesEditor } from "./rules-editor";
import { ShippingEditor } from "./shipping-editor";
import { type Draft, useDraft } from "./use-draft";
import { Versions } from "./versions";

const TABS = [...RATE_TABLES, "versions"] as const;
const EDITORS = { fees: FeesEditor, shipping: ShippingEditor, rules: RulesEditor };

function DraftBar({
  current,
  draft,
  onPreview,
}: {
  current: RateVersion;
  draft: Draft;
  onPreview(): void;
}): ReactNode {
  const t = useT();
  const count = draft.rates ? compareRates(current, draft.rates).count : 0;
  const status = !draft.rates
    ? t("staff.calculator.draft.problems", { count: draft.problems.length })
    : t(count > 0 ? "staff.calculator.draft.changes" : "staff.calculator.draft.clean", { count });
  const discard = (): void =>
    toast(t("staff.calculator.draft.discarded"), {
      action: { label: t("common.undo"), onPress: draft.discard() },
    });
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text role="status" variant="strong" className={cn("grow", !draft.rates && "text-danger")}>
        {status}
      </Text>
      {draft.isEdited && (
        <Button variant="plain" label={t("staff.calculator.draft.discard")} onPress={discard} />
      )}
      <Button
        label={t("staff.calculator.draft.preview")}
        disabled={count === 0}
        onPress={onPreview}
      />
    </View>
  );
}

function RatesEditor({
  current,
  children,
}: {
  current: RateVersion;
  children: ReactNode;
}): ReactNode {
  const t = useT();
  const draft = useDraft(current);
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    current.shipping.length > 0 ? "fees" : "shipping",
  );
  const [previewing, setPreviewing] = useState(false);
  const outdated = draft.isOutdated && (
    <Notice tone="warning" text={t("staff.calculator.outdated", { id: current.id })} />
  );

  if (previewing && draft.rates) {
    const finish = (): void => {
      draft.discard();
      setPreviewing(false);
    };
    return (
      <Preview
        current={current}
        next={draft.rates}
        onBack={() => setPreviewing(false)}
        onPublished={finish}
      >
        {outdated}
      </Preview>
    );
  }

  const Editor = tab === "versions" ? null : EDITORS[tab];
  const openAsDraft = (version: RateVersion): void => {
    const undo = draft.discard();
    draft.edit(draftOf(version));
    setPreviewing(true);
    if (draft.isEdited)
      toast(t("staff.calculator.draft.discarded"), {
        action: { label: t("common.undo"), onPress: undo },
      });
  };
  return (
    <Screen
      wide
      title={t("staff.calculator.title")}
      subtitle={t("staff.calculator.current", { id: current.id, at: current.publishedAt })}
      footer={<DraftBar current={current} draft={draft} onPreview={() => setPreviewing(true)} />}
    >
      {children}
      {current.shipping.length === 0 && (
        <Notice tone="warning" text={t("staff.calculator.noTariff")} />
      )}
      {!current.lari && <Notice tone="warning" text={t("staff.calculator.noLari")} />}
      {current.isSample && <Notice text={t("staff.calculator.sample")} />}
      {outdated}
      <View className="border-b border-line pb-3">
        <Segments
          label={t("staff.calculator.sections")}
          options={TABS.map((value) => ({
            value,
            label: withProblemCount(
              t,
              t(`staff.calculator.table.${value}`),
              draft.problems.filter((problem) => problem.table === value).length,
            ),
          }))}
          value={tab}
          onChange={(chosen) => setTab(chosen)}
        />
      </View>
      {Editor ? (
        <Editor draft={draft} versionId={current.id} />
      ) : (
        <Versions currentId={current.id} onOpen={openAsDraft} />
      )}
    </Screen>
  );
}

export function RatesPage(): ReactNode {
  const t = useT();
  const rates = useQuery(api.calculator.rates.queryOptions());
  return rates.data ? (
    <RatesEditor current={rates.data}>
      <StaleNotice query={rates} />
    </RatesEditor>
  ) : (
    <Screen wide title={t("staff.calculator.title")}>
      <QueryFallback query={rates} />
    </Screen>
  );
}

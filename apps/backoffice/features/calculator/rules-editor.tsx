import { serverNow, useT } from "@car-auction/client";
import { RULE_NAMES } from "@car-auction/contract/rate-draft";
import { ratesSchema } from "@car-auction/contract/rates";
import type { RuleName } from "@car-auction/rules/rate-changes";
import { dayAt } from "@car-auction/rules/time";
import { Card, DateField, Field, Section } from "@car-auction/ui";
import type { ReactNode } from "react";
import { useProblemText } from "./problem-text";
import { SheetTools } from "./sheet-tools";
import type { Draft } from "./use-draft";

const GROUPS = ["lari", "terms", "customs"] as const;

function groupOf(name: RuleName): (typeof GROUPS)[number] {
  if (name.startsWith("lari")) return "lari";
  return name in ratesSchema.shape.customs.shape ? "customs" : "terms";
}

export function RulesEditor({ draft, versionId }: { draft: Draft; versionId: number }): ReactNode {
  const t = useT();
  const problemText = useProblemText();
  const { rules } = draft.cells;

  const renderRule = (name: RuleName): ReactNode => {
    const problem = draft.problems.find(({ table, field }) => table === "rules" && field === name);
    const captions = {
      label: t(`staff.calculator.rule.${name}`),
      error: problem && problemText(problem),
    };
    const change = (value = ""): void => {
      const dated = name === "lariPerDollar" && { lariDate: dayAt(serverNow()) };
      draft.edit({ rules: { ...rules, ...dated, [name]: value } });
    };
    return name === "lariDate" ? (
      <DateField key={name} {...captions} value={rules[name]} onChange={change} />
    ) : (
      <Field key={name} {...captions} value={rules[name]} onChangeText={change} />
    );
  };

  return (
    <>
      <SheetTools table="rules" draft={draft} versionId={versionId} />
      {GROUPS.map((group) => (
        <Section key={group} title={t(`staff.calculator.group.${group}`)}>
          <Card>
            <div className="grid gap-4 sm:grid-cols-2 lg:grid-cols-3">
              {RULE_NAMES.filter((name) => groupOf(name) === group).map(renderRule)}
            </div>
          </Card>
        </Section>
      ))}
    </>
  );
}

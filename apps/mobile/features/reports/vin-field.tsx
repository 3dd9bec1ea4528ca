import { useT } from "@car-auction/client";
import { LIMITS } from "@car-auction/rules/limits";
import { likelyVin, tidyTypedVin, VIN_LENGTH, vinProblem } from "@car-auction/rules/vin";
import { Button, Field, IconButton } from "@car-auction/ui";
import { getStringAsync } from "expo-clipboard";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

interface VinFieldProps {
  typed: string;
  onChange(typed: string): void;
}

export function VinField({ typed, onChange }: VinFieldProps): ReactNode {
  const t = useT();
  const [editing, setEditing] = useState(false);
  const vin = tidyTypedVin(typed);
  const problem = vinProblem(vin);
  const likely = likelyVin(vin);
  const stillTyping = editing && problem === "length" && vin.length < VIN_LENGTH;
  const progress = { typed: vin.length };

  // Rewriting text under a moving cursor would make it jump, so only a whole VIN is tidied in place.
  const change = (text: string): void => {
    const tidied = tidyTypedVin(text);
    const pasted = text.length > typed.length + 1;
    onChange(pasted && tidied.length === VIN_LENGTH ? tidied : text);
  };
  // A browser may refuse the clipboard; pasting into the field still works.
  const paste = (): Promise<void> =>
    getStringAsync().then(
      (text) => change(text.slice(0, LIMITS.queryLength)),
      () => {},
    );

  return (
    <>
      <Field
        label={t("lot.field.vin")}
        value={typed}
        onChangeText={change}
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
        maxLength={LIMITS.queryLength}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={Platform.OS === "ios" ? "ascii-capable" : "default"}
        enterKeyHint="done"
        hint={vin ? t("reports.order.typed", progress) : t("reports.order.hint")}
        error={
          problem && problem !== "empty" && !stillTyping
            ? t(`reports.vinProblem.${problem}`, progress)
            : undefined
        }
        trailing={
          typed ? (
            <IconButton
              variant="plain"
              icon="close-outline"
              label={t("common.clear")}
              onPress={() => onChange("")}
            />
          ) : (
            <IconButton
              variant="plain"
              icon="clipboard-outline"
              label={t("reports.order.paste")}
              onPress={paste}
            />
          )
        }
      />
      {likely && (
        <Button
          small
          variant="secondary"
          className="self-start"
          label={t("reports.order.useLikely", { vin: likely })}
          onPress={() => onChange(likely)}
        />
      )}
    </>
  );
}

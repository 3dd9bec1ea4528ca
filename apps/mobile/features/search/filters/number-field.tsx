import { useT } from "@car-auction/client";
import type { MessageKey } from "@car-auction/locales";
import { readAmount } from "@car-auction/rules/amount";
import { Field } from "@car-auction/ui";
import { type ReactNode, useState } from "react";

/** How one kind of number is typed and shown. */
export interface Notation {
  read(typed: string): { value: number } | { problem: MessageKey };
  write(value: number): string;
  keypad: "numeric" | "decimal";
}

export const WHOLE_NUMBER: Notation = {
  read(typed) {
    const reading = readAmount(typed);
    return "amount" in reading
      ? { value: reading.amount }
      : { problem: `validation.amount.${reading.problem}` };
  },
  write: String,
  keypad: "numeric",
};

export const YEAR: Notation = {
  read: (typed) =>
    /^(19|20)\d\d$/.test(typed) ? { value: Number(typed) } : { problem: "search.filters.badYear" },
  write: String,
  keypad: "numeric",
};

/** Litres, or cubic centimetres for anyone who thinks in those: no engine has 100 litres. */
export const ENGINE_SIZE: Notation = {
  read(typed) {
    if (/^\d{3,5}$/.test(typed)) return { value: Number(typed) };
    if (!/^\d{1,2}([.,]\d{0,3})?$/.test(typed)) return { problem: "search.filters.badEngine" };
    return { value: Math.round(Number(typed.replace(",", ".")) * 1000) };
  },
  write: (cc) => String(cc / 1000),
  keypad: "decimal",
};

interface NumberFieldProps {
  label: string;
  /** Names the filter too, which the eye gets from the heading above. */
  spokenLabel: string;
  notation: Notation;
  value: number | undefined;
  onChange(value: number | undefined): void;
}

/** Reports only what can be read. What cannot sets no limit, and says why once typing ends. */
export function NumberField({
  label,
  spokenLabel,
  notation,
  value,
  onChange,
}: NumberFieldProps): ReactNode {
  const t = useT();
  const textOf = (given?: number): string => (given === undefined ? "" : notation.write(given));
  const readingOf = (text: string): { value?: number; problem?: MessageKey } =>
    text.trim() === "" ? {} : notation.read(text.trim());
  const [typed, setTyped] = useState(textOf(value));
  const [isTyping, setIsTyping] = useState(false);
  const reading = readingOf(typed);

  const [seen, setSeen] = useState(value);
  if (seen !== value) {
    setSeen(value);
    if (!isTyping && value !== reading.value) setTyped(textOf(value));
  }

  return (
    <Field
      className="min-w-[7rem] flex-1"
      label={label}
      aria-label={spokenLabel}
      inputMode={notation.keypad}
      value={typed}
      error={reading.problem && !isTyping ? t(reading.problem) : undefined}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readingOf(text).value);
      }}
    />
  );
}

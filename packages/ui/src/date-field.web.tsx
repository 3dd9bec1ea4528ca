import type { ReactNode } from "react";
import type { DateFieldProps } from "./date-field";
import { Captioned } from "./field";

export function DateField({ value, onChange, ...captions }: DateFieldProps): ReactNode {
  return (
    <Captioned {...captions}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={captions.label}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value || undefined)}
        className="min-h-[48px] w-full min-w-0 rounded-2xl bg-field px-4 font-regular text-base text-ink"
      />
    </Captioned>
  );
}

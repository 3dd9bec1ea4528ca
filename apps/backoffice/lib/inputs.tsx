import { deviceOffset, useFormat } from "@car-auction/client";
import { after, MINUTE } from "@car-auction/rules/time";
import { Button, Text } from "@car-auction/ui";
import { type ReactNode, useRef } from "react";

interface FileButtonProps {
  label: string;
  accept: string;
  multiple?: boolean;
  busy?: boolean;
  onPick(files: File[]): void;
}

export function FileButton({ label, accept, multiple, busy, onPick }: FileButtonProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button
        small
        variant="secondary"
        icon="attach-outline"
        className="self-start"
        label={label}
        busy={busy}
        onPress={() => input.current?.click()}
      />
      <input
        ref={input}
        hidden
        type="file"
        accept={accept}
        multiple={multiple}
        onChange={({ target }) => {
          if (target.files?.length) onPick([...target.files]);
          // So that choosing the same file again counts as a change.
          target.value = "";
        }}
      />
    </>
  );
}

interface MomentFieldProps {
  label: string;
  /** An ISO time; the field shows it in this computer's zone. */
  initial?: string | null;
  onChange(moment: string | null): void;
}

export function MomentField({ label, initial, onChange }: MomentFieldProps): ReactNode {
  const format = useFormat();
  const wallClock = initial
    ? after(initial, deviceOffset(new Date(initial)) * MINUTE)
        .toISOString()
        .slice(0, 16)
    : "";
  return (
    <label className="flex flex-col gap-1">
      <Text
        variant="label"
        className="px-1"
      >{`${label} (${format.zone(initial ?? Date.now())})`}</Text>
      <input
        type="datetime-local"
        max="9999-12-31T23:59"
        defaultValue={wallClock}
        onChange={({ target }) =>
          onChange(target.value ? new Date(target.value).toISOString() : null)
        }
        className="min-h-[48px] rounded-2xl bg-field px-4 font-regular text-base text-ink"
      />
    </label>
  );
}

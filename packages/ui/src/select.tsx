import { useT } from "@car-auction/client";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Captioned, type Captions, FIELD_BOX, Field } from "./field";
import { Icon } from "./icon";
import { Sheet } from "./sheet";
import { Tappable } from "./tappable";
import { Text } from "./text";

const SEARCHABLE_FROM = 12;

interface SelectProps<Value> extends Captions {
  options: { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One choice among many, picked in a sheet. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ...captions
}: SelectProps<Value>): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState("");
  const shown = options.find((option) => option.value === value)?.label ?? t("common.choose");
  const wanted = typed.trim().toLowerCase();
  const matching = options.filter(
    (option) =>
      option.label.toLowerCase().includes(wanted) || String(option.value).toLowerCase() === wanted,
  );
  const close = (): void => {
    setOpen(false);
    setTyped("");
  };

  return (
    <Captioned {...captions}>
      <Tappable
        label={`${captions.label}: ${shown}`}
        onPress={() => setOpen(true)}
        className={FIELD_BOX}
      >
        <Text className="flex-1 py-2">{shown}</Text>
        <Icon name="chevron-down-outline" size={18} />
      </Tappable>
      <Sheet open={open} title={captions.label} onClose={close}>
        {options.length >= SEARCHABLE_FROM && (
          <Field
            hideLabel
            label={t("common.search")}
            placeholder={t("common.search")}
            value={typed}
            onChangeText={setTyped}
            leading={<Icon name="search-outline" />}
          />
        )}
        {matching.length === 0 ? (
          <Text variant="muted">{t("common.nothingFound")}</Text>
        ) : (
          <View role="radiogroup" aria-label={captions.label}>
            {matching.map((option) => (
              <Tappable
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                label={option.label}
                className="flex-row items-center gap-2 px-1 py-2"
                onPress={() => {
                  onChange(option.value);
                  close();
                }}
              >
                <Text variant={option.value === value ? "strong" : "body"} className="flex-1">
                  {option.label}
                </Text>
                {option.value === value && <Icon name="checkmark-outline" />}
              </Tappable>
            ))}
          </View>
        )}
      </Sheet>
    </Captioned>
  );
}

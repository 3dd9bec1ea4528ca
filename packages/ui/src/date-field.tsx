import { deviceOffset, useLocale } from "@car-auction/client";
import { dayAt } from "@car-auction/rules/time";
import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import { IconButton } from "./button";
import { cn } from "./class-names";
import { Captioned, type Captions, FIELD_BOX } from "./field";
import { Tappable } from "./tappable";
import { Text } from "./text";

export interface DateFieldProps extends Captions {
  /** A calendar day, `2027-01-06`. */
  value: string | null | undefined;
  onChange(day: string | undefined): void;
}

export function DateField({ value, onChange, ...captions }: DateFieldProps): ReactNode {
  const { t, format, language } = useLocale();
  const [picking, setPicking] = useState(false);
  const shown = value ? format.date(value) : t("common.choose");
  return (
    <Captioned {...captions}>
      <View className={cn(FIELD_BOX, "pr-1")}>
        <Tappable
          label={`${captions.label}: ${shown}`}
          onPress={() => setPicking(!picking)}
          className="flex-1 justify-center"
        >
          <Text>{shown}</Text>
        </Tappable>
        {value ? (
          <IconButton
            variant="plain"
            icon="close-outline"
            label={`${t("common.clear")}: ${captions.label}`}
            onPress={() => onChange(undefined)}
          />
        ) : null}
      </View>
      {picking && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === "ios" ? "inline" : "default"}
          locale={language}
          value={value ? new Date(`${value}T12:00`) : new Date()}
          onChange={({ type }, date) => {
            setPicking(false);
            if (type === "set" && date) onChange(dayAt(date, deviceOffset(date)));
          }}
        />
      )}
    </Captioned>
  );
}

import { useAction, useLocale, useOnline } from "@car-auction/client";
import { MAX_HOLIDAY_NAME } from "@car-auction/contract/settings";
import { ActionError, Button, Card, Chip, DateField, Field, Loaded, Text } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";

export function Holidays(): ReactNode {
  const { t, format } = useLocale();
  const online = useOnline();
  const holidays = useQuery(api.staff.settings.holidays.queryOptions());
  const [day, setDay] = useState<string>();
  const [name, setName] = useState("");
  const add = useAction(api.staff.settings.addHoliday, {
    onSuccess() {
      setDay(undefined);
      setName("");
    },
  });
  const remove = useAction(api.staff.settings.removeHoliday);

  return (
    <Card>
      <Text variant="muted">{t("staff.settings.holidaysHint")}</Text>
      <View className="flex-row flex-wrap items-end gap-3">
        <DateField label={t("staff.settings.day")} value={day} onChange={setDay} />
        <Field
          className="grow basis-60"
          label={t("staff.settings.name")}
          maxLength={MAX_HOLIDAY_NAME}
          value={name}
          onChangeText={setName}
        />
        <Button
          label={t("staff.settings.addHoliday")}
          busy={add.isPending}
          disabled={!day || !online}
          onPress={() => day && add.mutate({ day, name })}
        />
      </View>
      <ActionError action={add.error ? add : remove} />
      <Loaded query={holidays}>
        {({ items }) => (
          <View className="flex-row flex-wrap gap-x-2">
            {items.length === 0 && <Text variant="muted">{t("staff.settings.noHolidays")}</Text>}
            {items.map((holiday) => (
              <Chip
                key={holiday.day}
                label={t("staff.settings.removeHoliday", holiday)}
                text={[format.date(holiday.day), holiday.name].filter(Boolean).join(" · ")}
                trailingIcon="close-outline"
                onPress={() => remove.mutate({ day: holiday.day })}
              />
            ))}
          </View>
        )}
      </Loaded>
    </Card>
  );
}

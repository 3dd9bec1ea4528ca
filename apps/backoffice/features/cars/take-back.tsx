import { type Action, useT } from "@car-auction/client";
import { ConfirmSheet, IconButton, Text } from "@car-auction/ui";
import { type ReactNode, useState } from "react";

interface TakeBackProps<Input> {
  label: string;
  action: Action<Input, unknown>;
  input: Input;
}

/** Removes something from a car, after asking. */
export function TakeBack<Input>({ label, action, input }: TakeBackProps<Input>): ReactNode {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={label}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        open={asking}
        title={label}
        confirmLabel={t("common.remove")}
        action={action}
        onConfirm={() => action.mutate(input, { onSuccess: close })}
        onClose={close}
      >
        <Text>{t("staff.cars.removeWarning")}</Text>
      </ConfirmSheet>
    </>
  );
}

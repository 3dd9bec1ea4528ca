import { Segments, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  nameOf(value: Value): string;
  value: Value;
  onChange(value: Value): void;
}

/** A row of pills under a label that shows. */
export function Choice<Value extends string>({
  values,
  nameOf,
  ...props
}: ChoiceProps<Value>): ReactNode {
  return (
    <View>
      <Text variant="label" className="px-1">
        {props.label}
      </Text>
      <Segments {...props} options={values.map((value) => ({ value, label: nameOf(value) }))} />
    </View>
  );
}

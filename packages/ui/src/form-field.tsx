import { useLocale } from "@car-auction/client";
import type { ReactNode } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { Field, type FieldProps } from "./field";

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A react-hook-form field whose schema's messages are keys under `validation`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const { t, lookUp } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const problem =
    fieldState.error &&
    (lookUp(`validation.${fieldState.error.message}`) ?? t("validation.invalid"));
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
      error={problem ?? props.error}
    />
  );
}

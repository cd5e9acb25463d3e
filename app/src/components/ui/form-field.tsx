import type { ParseKeys } from "i18next";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps } from "./text-field";

interface Props<Values extends FieldValues, Parsed> extends Omit<TextFieldProps, "error"> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field in a form whose schema's messages are translation keys, in full or within `common.problems`. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  ...input
}: Props<Values, Parsed>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const key = fieldState.error?.message;

  return (
    <TextField
      ref={ref}
      label={label}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={key && t([`common.problems.${key}`, key] as ParseKeys[])}
      {...input}
    />
  );
}

export function EmailField<Values extends FieldValues, Parsed>({ label, ...props }: Props<Values, Parsed>) {
  return (
    <FormField
      label={label}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

import type { ReactElement } from 'react';
import {
  type Control,
  Controller,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'errorMessage' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  /** Applied only to text that was appended, so that an edit elsewhere keeps its cursor position. */
  formatText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={text =>
            field.onChange(
              formatText && text.startsWith(field.value ?? '')
                ? formatText(text)
                : text,
            )
          }
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}

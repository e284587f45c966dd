import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type Props<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
> = TextFieldProps & Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({ control, name, rules, ...textFieldProps }: Props<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? textFieldProps.error}
    />
  );
}

import type {ReactElement} from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

type FormTextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  UseControllerProps<Values, Name>,
  'control' | 'name' | 'rules'
> &
  Omit<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'>;

/** A `TextField` bound to react-hook-form. The form's `setFocus(name)` focuses it. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...props
}: FormTextFieldProps<Values, Name>): ReactElement {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

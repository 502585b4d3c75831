import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from '../ui/TextField';

export interface FormFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

/** A `TextField` bound to one field of a `useSchemaForm`. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Input, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

import type {Control, FieldValues, Path} from 'react-hook-form';
import {FormField} from '../../../components/common/FormField';

interface PinFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
}

/** Shows the digits, because the owner has to pass them on. */
export function PinField<Input extends FieldValues, Output>(
  props: PinFieldProps<Input, Output>,
) {
  return (
    <FormField
      {...props}
      icon="lock-outline"
      hint="Keep this random PIN, or type 4 to 6 digits."
      isCode
      inputMode="numeric"
      autoComplete="off"
      selectTextOnFocus
    />
  );
}

import {type Control, type FieldValues, useFormState} from 'react-hook-form';
import {Notice} from '../ui/Notice';

interface FormErrorProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
}

/** The error of a `useSchemaForm` that belongs to no field. */
export function FormError<Input extends FieldValues, Output>({
  control,
}: FormErrorProps<Input, Output>) {
  const message = useFormState({control}).errors.root?.message;
  return message ? <Notice tone="danger" title={message} /> : null;
}

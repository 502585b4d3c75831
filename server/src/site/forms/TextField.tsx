import type {InputHTMLAttributes} from 'react';
import {Field, type FieldLabelProps} from './Field';

type TextFieldProps = FieldLabelProps & InputHTMLAttributes<HTMLInputElement>;

export function TextField({
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field name={name} label={label} hint={hint} isOptional={isOptional}>
      {attributes => <input type="text" {...attributes} {...inputProps} />}
    </Field>
  );
}

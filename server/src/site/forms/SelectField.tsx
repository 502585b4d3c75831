import {Field, type FieldLabelProps} from './Field';

export interface SelectOption {
  value: string;
  label: string;
}

interface SelectFieldProps extends FieldLabelProps {
  options: SelectOption[];
}

export function SelectField({options, ...labelProps}: SelectFieldProps) {
  return (
    <Field {...labelProps}>
      {attributes => (
        <select {...attributes}>
          {options.map(({value, label}) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

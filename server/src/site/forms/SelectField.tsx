import {Field, type FieldLabelProps} from './Field';

export interface SelectOption {
  value: string;
  label: string;
  [dataAttribute: `data-${string}`]: string | undefined;
}

interface SelectFieldProps extends FieldLabelProps {
  options: SelectOption[];
  disabled?: boolean;
}

export function SelectField({
  options,
  disabled,
  ...labelProps
}: SelectFieldProps) {
  return (
    <Field {...labelProps}>
      {attributes => (
        <select {...attributes} disabled={disabled}>
          {options.map(({label, ...optionProps}) => (
            <option key={optionProps.value} {...optionProps}>
              {label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

import {Field, type FieldLabelProps} from './Field';

export interface SelectOption {
  value: string;
  label: string;
  [dataAttribute: `data-${string}`]: string | undefined;
}

interface SelectFieldProps extends FieldLabelProps {
  options: SelectOption[];
  autoComplete?: string;
  disabled?: boolean;
}

export function SelectField({
  options,
  autoComplete,
  disabled,
  ...labelProps
}: SelectFieldProps) {
  return (
    <Field {...labelProps}>
      {attributes => (
        <select {...attributes} autoComplete={autoComplete} disabled={disabled}>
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

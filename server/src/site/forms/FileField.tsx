import {Field, type FieldLabelProps} from './Field';

interface FileFieldProps extends FieldLabelProps {
  accept: string;
}

export function FileField({accept, ...labelProps}: FileFieldProps) {
  return (
    <Field {...labelProps}>
      {attributes => (
        <input
          {...attributes}
          type="file"
          accept={accept}
          required={!labelProps.isOptional}
        />
      )}
    </Field>
  );
}

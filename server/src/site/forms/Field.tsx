import {type AriaAttributes, type ReactNode, useContext} from 'react';
import {FieldMessage} from './FieldMessage';
import {FormContext} from './formState';

export interface FieldLabelProps {
  /** Also the control's id, so it must be unique on the page. */
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface ControlAttributes extends AriaAttributes {
  id: string;
  name: string;
  defaultValue: string | undefined;
  autoFocus: boolean;
}

interface FieldProps extends FieldLabelProps {
  children: (attributes: ControlAttributes) => ReactNode;
}

/** A label, hint and error around a control, which gets its value from the enclosing Form. */
export function Field({name, label, hint, isOptional, children}: FieldProps) {
  const {values, errors} = useContext(FormContext);
  const error = errors?.[name];
  const descriptionId = error || hint ? `${name}-description` : undefined;

  return (
    <div className="field">
      <label htmlFor={name}>
        {label}
        {isOptional && <span className="field-optional"> (optional)</span>}
      </label>
      {children({
        id: name,
        name,
        defaultValue: values[name],
        // The browser scrolls to the first invalid control and announces its error.
        autoFocus: Boolean(error),
        'aria-invalid': error ? true : undefined,
        'aria-describedby': descriptionId,
      })}
      {descriptionId && (
        <FieldMessage id={descriptionId} error={error} hint={hint} />
      )}
    </div>
  );
}

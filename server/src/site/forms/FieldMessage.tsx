interface FieldMessageProps {
  id: string;
  error?: string;
  hint?: string;
}

export function FieldMessage({id, error, hint}: FieldMessageProps) {
  return (
    <p id={id} className={error ? 'field-error' : 'hint'}>
      {error ?? hint}
    </p>
  );
}

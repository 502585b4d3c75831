import {Field} from '../../forms/Field';
import {TextField} from '../../forms/TextField';

interface AdvancedFieldsProps {
  isOpen: boolean;
}

export function AdvancedFields({isOpen}: AdvancedFieldsProps) {
  return (
    <details className="panel" open={isOpen}>
      <summary>Expiry, terms and contact</summary>
      <div className="stack">
        <div className="field-row">
          <TextField
            name="giftLifetimeDays"
            label="Days a gift lasts"
            hint="Leave empty for no expiry. Gifts already earned keep their date."
            isOptional
            inputMode="numeric"
          />
          <TextField
            name="lapsedDays"
            label="Days until lapsed"
            hint="You can send an update to those who have stayed away this long."
            inputMode="numeric"
          />
        </div>
        <TextField
          name="contact"
          label="Contact"
          hint="An address, phone number or email, shown under the card."
          isOptional
          dir="auto"
        />
        <Field
          name="terms"
          label="Terms"
          hint="Shown on the join page and the card."
          isOptional>
          {attributes => <textarea {...attributes} rows={4} dir="auto" />}
        </Field>
      </div>
    </details>
  );
}

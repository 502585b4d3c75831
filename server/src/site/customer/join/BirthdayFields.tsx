import {MONTH_NAMES} from '@stampwell/domain';
import {useContext} from 'react';
import {FieldMessage} from '../../forms/FieldMessage';
import {FormContext} from '../../forms/formState';
import {SelectField} from '../../forms/SelectField';
import {TextField} from '../../forms/TextField';

const MESSAGE_ID = 'birthday-description';
const MONTH_OPTIONS = [
  {value: '', label: 'Choose'},
  ...MONTH_NAMES.map(name => ({value: name, label: name})),
];

/** Three controls, because a date input would require the year. */
export function BirthdayFields() {
  const error = useContext(FormContext).errors?.birthday;

  return (
    <fieldset className="field" aria-describedby={MESSAGE_ID}>
      <legend>
        Birthday<span className="field-optional"> (optional)</span>
      </legend>
      <div className="birthday-parts">
        <TextField
          name="day"
          label="Day"
          inputMode="numeric"
          maxLength={2}
          autoComplete="bday-day"
          autoFocus={Boolean(error)}
        />
        <SelectField
          name="monthName"
          label="Month"
          options={MONTH_OPTIONS}
          autoComplete="bday-month"
        />
        <TextField
          name="year"
          label="Year"
          inputMode="numeric"
          maxLength={4}
          autoComplete="bday-year"
        />
      </div>
      <FieldMessage
        id={MESSAGE_ID}
        error={error}
        hint="The year can be left out."
      />
    </fieldset>
  );
}

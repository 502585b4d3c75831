import {useContext} from 'react';
import {Panel} from '../../components/Panel';
import {FormContext} from '../../forms/formState';
import {SelectField} from '../../forms/SelectField';
import {TextField} from '../../forms/TextField';
import {
  COUNTRY_OPTIONS,
  CURRENCY_OPTIONS,
  includeOption,
  TIME_ZONE_OPTIONS,
} from './regions';

interface BrandFieldsProps {
  hasEntries: boolean;
}

export function BrandFields({hasEntries}: BrandFieldsProps) {
  const {values} = useContext(FormContext);
  return (
    <Panel title="Your shop">
      <div className="field-row field-pairs">
        <TextField
          name="name"
          label="Brand name"
          autoComplete="organization"
          dir="auto"
          required
        />
        <SelectField
          name="country"
          label="Country"
          options={includeOption(COUNTRY_OPTIONS, values.country)}
        />
        <SelectField
          name="currency"
          label="Currency"
          hint={
            hasEntries
              ? 'Fixed, because your history is recorded in it.'
              : 'Fixed after the first bill or stamp.'
          }
          options={includeOption(CURRENCY_OPTIONS, values.currency)}
          disabled={hasEntries}
        />
        <SelectField
          name="timeZone"
          label="Time zone"
          hint="Decides when your day starts."
          options={includeOption(TIME_ZONE_OPTIONS, values.timeZone)}
        />
      </div>
    </Panel>
  );
}

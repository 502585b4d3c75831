import type {ImportDetail, ImportField} from '@stampwell/domain';
import {Button} from '../../components/Button';
import {Panel} from '../../components/Panel';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {SelectField} from '../../forms/SelectField';

const FIELD_LABELS: Record<ImportField | '', string> = {
  '': 'Leave out',
  name: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  mobile: 'Mobile',
  countryCode: 'Country, as GB or US',
  email: 'Email',
  birthday: 'Birthday',
  balance: 'Points or stamps',
  giftCount: 'Gifts owed',
  giftTitles: 'Gift titles',
  giftExpiryDays: 'Gift expiry dates',
  visits: 'Visits',
  totalSpend: 'Spend',
  createdAt: 'Joined',
  lastVisitAt: 'Last visit',
  acceptsUpdates: 'Agreed to updates',
  declinesUpdates: 'Opted out of updates',
  legacyCode: 'Old card’s code',
};

const FIELD_OPTIONS = Object.entries(FIELD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** Followed by the column's index, as in the keys of a refusal's `fields`. */
export const COLUMN_FIELD_PREFIX = 'fields.';

interface ColumnPanelProps {
  action: string;
  columns: ImportDetail['columns'];
  form?: FormState;
}

export function ColumnPanel({action, columns, form}: ColumnPanelProps) {
  const savedValues = Object.fromEntries(
    columns.map(({field}, index) => [COLUMN_FIELD_PREFIX + index, field ?? '']),
  );
  return (
    <Panel
      title="Columns"
      description="We matched your columns by their names. Correct any that we got wrong.">
      <Form
        action={action}
        state={{
          values: {...savedValues, ...form?.values},
          errors: form?.errors,
        }}>
        <div className="field-row">
          {columns.map(({heading, example}, index) => (
            <SelectField
              key={index}
              name={COLUMN_FIELD_PREFIX + index}
              label={heading}
              hint={example ? `Such as ${example}` : 'Empty in the first rows'}
              options={FIELD_OPTIONS}
            />
          ))}
        </div>
        <div className="actions">
          <Button variant="secondary">Save columns</Button>
        </div>
      </Form>
    </Panel>
  );
}

import {MAX_STAMPS_FOR_GIFT} from '@stampwell/domain';
import {useContext} from 'react';
import {Panel} from '../../components/Panel';
import {FormContext} from '../../forms/formState';
import {TextField} from '../../forms/TextField';
import {RewardFields} from './RewardFields';

const PROGRAM_CHOICES = [
  {
    value: 'stamps',
    label: 'Stamps',
    hint: 'One for each purchase. A full card earns a gift.',
  },
  {
    value: 'points',
    label: 'Points',
    hint: 'Earned on what is spent, and swapped for rewards.',
  },
];

interface ProgramFieldsProps {
  hasEntries: boolean;
}

export function ProgramFields({hasEntries}: ProgramFieldsProps) {
  const {values} = useContext(FormContext);
  return (
    <Panel
      title="What customers collect"
      description={
        hasEntries
          ? 'This choice is fixed, because customers have started collecting. They keep what they have if you change the rest.'
          : 'You can switch until the first bill or stamp.'
      }>
      <fieldset className="field-row" disabled={hasEntries}>
        <legend className="visually-hidden">Programme type</legend>
        {PROGRAM_CHOICES.map(({value, label, hint}) => (
          <label key={value} className="choice">
            <input
              type="radio"
              name="programType"
              value={value}
              defaultChecked={values.programType === value}
            />
            <span>
              {label} <span className="hint">{hint}</span>
            </span>
          </label>
        ))}
      </fieldset>
      <div className="field-row stamps-only">
        <TextField
          name="stampsForGift"
          label="Stamps for a gift"
          hint={`From 1 to ${MAX_STAMPS_FOR_GIFT}.`}
          inputMode="numeric"
        />
        <TextField name="giftTitle" label="The gift" dir="auto" />
      </div>
      <div className="stack points-only">
        <TextField
          name="pointsPerCurrency"
          label="Points rate"
          hint="Points for each unit of your currency. At 1, a bill of 45.80 earns 45 points."
          inputMode="decimal"
        />
        <RewardFields />
      </div>
      <TextField
        name="bigBillThreshold"
        label="Big-bill threshold"
        hint="A bill of this amount or more, in your currency, waits for a manager’s approval."
        inputMode="decimal"
        required
      />
    </Panel>
  );
}

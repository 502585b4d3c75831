import {formatAmount} from '@stampwell/domain';
import type {FieldValues} from 'react-hook-form';
import {
  FormField,
  type FormFieldProps,
} from '../../../components/common/FormField';
import {useBrand} from '../../../store/context';

/** A `FormField` for an amount in the brand's currency. */
export function AmountField<Input extends FieldValues, Output>({
  label,
  ...fieldProps
}: FormFieldProps<Input, Output>) {
  const {currencySymbol, currencyDecimals} = useBrand();
  return (
    <FormField
      {...fieldProps}
      label={`${label} (${currencySymbol})`}
      icon="cash"
      placeholder={formatAmount(0, currencyDecimals)}
      inputMode={currencyDecimals > 0 ? 'decimal' : 'numeric'}
    />
  );
}

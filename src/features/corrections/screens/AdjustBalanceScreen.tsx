import {
  type Brand,
  correctionEndpoints,
  defineInteger,
  formatBalance,
  getMaxAdjustment,
} from '@stampwell/domain';
import {useState} from 'react';
import * as z from 'zod';
import {FormField} from '../../../components/common/FormField';
import {SuggestionField} from '../../../components/common/SuggestionField';
import {SegmentedControl} from '../../../components/ui/SegmentedControl';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {formatDelta} from '../../../utils/describeTransaction';
import {capitalizeText} from '../../../utils/text';
import {ChangePreview} from '../components/ChangePreview';
import {CorrectionLayout} from '../components/CorrectionLayout';
import {describeNewBalance} from '../describeCorrection';
import {useCorrectionForm} from '../hooks/useCorrectionForm';

const SIGN_OPTIONS = [
  {value: 1, label: 'Add'},
  {value: -1, label: 'Take away'},
];

/** Returns 0 unless `text` is only digits, because "1.000" could mean 1 or 1000. */
function parseCount(text: string): number {
  return /^\d{1,15}$/.test(text.trim()) ? Number(text) : 0;
}

function defineFormSchema(brand: Brand) {
  return correctionEndpoints.adjustBalance.body.extend({
    delta: z
      .string()
      .transform(parseCount)
      .pipe(defineInteger('change', 1, getMaxAdjustment(brand))),
  });
}

export function AdjustBalanceScreen({
  navigation,
  route,
}: RouteProps<'AdjustBalance'>) {
  const {customer} = route.params;
  const brand = useBrand();
  const [sign, setSign] = useState(1);
  const form = useCorrectionForm(useApi().corrections.adjustBalance, {
    schema: defineFormSchema(brand),
    defaultValues: {delta: '', reason: ''},
    buildRequest: ({delta, reason}) => ({
      input: {params: {id: customer.id}, body: {delta: sign * delta, reason}},
      description: `Adjustment of ${formatDelta(sign * delta)} for ${customer.name}`,
    }),
    savedTitle: 'Adjustment saved',
    onSaved: navigation.goBack,
  });
  const newBalance = customer.balance + sign * parseCount(form.watch('delta'));

  function changeSign(newSign: number) {
    if (form.fieldProps.readOnly) return;
    form.clearErrors('root');
    setSign(newSign);
  }

  return (
    <CorrectionLayout
      title="Adjust the balance"
      subtitle={customer.name}
      submitLabel="Save the adjustment"
      form={form}>
      <ChangePreview
        before={{value: formatBalance(customer.balance, brand.programType)}}
        after={describeNewBalance(newBalance, brand)}
      />
      <SegmentedControl
        label="Direction"
        options={SIGN_OPTIONS}
        value={sign}
        onChange={changeSign}
      />
      <FormField
        {...form.fieldProps}
        name="delta"
        label={capitalizeText(brand.programType)}
        icon={sign > 0 ? 'plus' : 'minus'}
        placeholder="0"
        inputMode="numeric"
      />
      <SuggestionField
        {...form.fieldProps}
        name="reason"
        label="Reason"
        suggestions={['Goodwill', 'Paper card', 'Added by mistake']}
      />
    </CorrectionLayout>
  );
}

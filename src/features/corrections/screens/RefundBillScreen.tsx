import {correctionEndpoints, formatMoney} from '@stampwell/domain';
import {SuggestionField} from '../../../components/common/SuggestionField';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {describeEntry} from '../../../utils/describeTransaction';
import {AmountField} from '../components/AmountField';
import {ChangePreview} from '../components/ChangePreview';
import {CorrectionLayout} from '../components/CorrectionLayout';
import {defineAmountField, parsePartialAmount} from '../correctionRules';
import {describeRefund} from '../describeCorrection';
import {useCorrectionForm} from '../hooks/useCorrectionForm';

export function RefundBillScreen({
  navigation,
  route,
}: RouteProps<'RefundBill'>) {
  const {entry} = route.params;
  const brand = useBrand();
  const form = useCorrectionForm(useApi().corrections.reverseTransaction, {
    schema: correctionEndpoints.reverseTransaction.body.extend({
      amount: defineAmountField(brand),
    }),
    defaultValues: {amount: '', reason: ''},
    buildRequest: body => ({
      input: {params: {id: entry.id}, body},
      description: `Refund of ${formatMoney(body.amount, brand)} for ${entry.customerName}`,
    }),
    savedTitle: 'Refund recorded',
    onSaved: navigation.goBack,
  });

  const remainder = describeRefund(entry, brand, 0);
  const refund = parsePartialAmount(String(form.watch('amount')), brand);

  return (
    <CorrectionLayout
      title="Refund part of a bill"
      subtitle={describeEntry(entry, brand)}
      submitLabel="Record the refund"
      form={form}>
      <ChangePreview
        before={remainder}
        after={describeRefund(entry, brand, refund)}
      />
      <AmountField
        {...form.fieldProps}
        name="amount"
        label="Amount refunded"
        hint={`Up to ${remainder.value}. Pay it back at your till.`}
      />
      <SuggestionField
        {...form.fieldProps}
        name="reason"
        label="Reason"
        suggestions={['Item returned', 'Overcharged', 'Complaint']}
      />
    </CorrectionLayout>
  );
}

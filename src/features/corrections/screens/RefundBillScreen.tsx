import {
  correctionEndpoints,
  formatBalance,
  formatMoney,
} from '@stampwell/domain';
import {SuggestionField} from '../../../components/common/SuggestionField';
import {TransactionRow} from '../../../components/common/TransactionRow';
import {Card} from '../../../components/ui/Card';
import {ListCard} from '../../../components/ui/ListCard';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {AmountField} from '../components/AmountField';
import {CorrectionLayout} from '../components/CorrectionLayout';
import {FactList} from '../components/FactList';
import {
  calculateRemainder,
  getRefundableAmount,
  normalizeAmount,
  parsePartialAmount,
} from '../correctionRules';
import {useCorrectionForm} from '../hooks/useCorrectionForm';

const formSchema = correctionEndpoints.reverseTransaction.body.required();

export function RefundBillScreen({
  navigation,
  route,
}: RouteProps<'RefundBill'>) {
  const {entry} = route.params;
  const brand = useBrand();
  const form = useCorrectionForm(useApi().corrections.reverseTransaction, {
    schema: formSchema,
    defaultValues: {amount: '', reason: ''},
    buildRequest(values) {
      const amount = normalizeAmount(values.amount, brand);
      return {
        input: {params: {id: entry.id}, body: {...values, amount}},
        description: `Refund of ${formatMoney(amount, brand)} for ${entry.customerName}`,
      };
    },
    savedTitle: 'Refund recorded',
    onSaved: navigation.goBack,
  });

  const maximum = formatMoney(calculateRemainder(entry, brand).amount, brand);
  const refund = parsePartialAmount(String(form.watch('amount')), brand);
  const remainder =
    refund <= getRefundableAmount(entry)
      ? calculateRemainder(entry, brand, refund)
      : undefined;

  return (
    <CorrectionLayout
      title="Refund part of a bill"
      customerName={entry.customerName}
      submitLabel="Record the refund"
      form={form}>
      <ListCard>
        <TransactionRow transaction={entry} />
      </ListCard>
      <AmountField
        {...form.fieldProps}
        name="amount"
        label="Amount refunded"
        hint={`Up to ${maximum}. Pay it back at your till.`}
      />
      <Card>
        <FactList
          facts={{
            'Left on the bill': remainder
              ? formatMoney(remainder.amount, brand)
              : '–',
            'Which earns': remainder
              ? formatBalance(remainder.earning, brand.programType)
              : '–',
          }}
        />
      </Card>
      <SuggestionField
        {...form.fieldProps}
        name="reason"
        label="Reason"
        suggestions={['Item returned', 'Overcharged', 'Complaint']}
      />
    </CorrectionLayout>
  );
}

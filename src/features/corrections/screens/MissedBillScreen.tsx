import {
  calculateEarning,
  correctionEndpoints,
  formatBalance,
  formatMoney,
  MAX_MISSED_BILL_AGE_DAYS,
  shiftDay,
} from '@stampwell/domain';
import {Controller} from 'react-hook-form';
import {DayPicker} from '../../../components/common/DayPicker';
import {SuggestionField} from '../../../components/common/SuggestionField';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {getToday} from '../../../utils/dates';
import {AmountField} from '../components/AmountField';
import {ChangePreview} from '../components/ChangePreview';
import {CorrectionLayout} from '../components/CorrectionLayout';
import {defineAmountField, parsePartialAmount} from '../correctionRules';
import {describeNewBalance} from '../describeCorrection';
import {useCorrectionForm} from '../hooks/useCorrectionForm';

export function MissedBillScreen({
  navigation,
  route,
}: RouteProps<'MissedBill'>) {
  const {customer} = route.params;
  const brand = useBrand();
  const today = getToday(customer.lastVisitAt ?? customer.createdAt);
  const form = useCorrectionForm(useApi().corrections.recordMissedBill, {
    schema: correctionEndpoints.recordMissedBill.body.extend({
      amount: defineAmountField(brand),
    }),
    defaultValues: {amount: '', day: shiftDay(today, -1), reason: ''},
    buildRequest: body => ({
      input: {params: {id: customer.id}, body},
      description: `Missed bill of ${formatMoney(body.amount, brand)} for ${customer.name}`,
    }),
    savedTitle: 'Bill recorded',
    onSaved: navigation.goBack,
  });
  const typedAmount = parsePartialAmount(String(form.watch('amount')), brand);
  const earning = calculateEarning(brand, typedAmount);

  return (
    <CorrectionLayout
      title="Enter a missed bill"
      subtitle={customer.name}
      submitLabel="Record the bill"
      form={form}>
      <ChangePreview
        before={{value: formatBalance(customer.balance, brand.programType)}}
        after={describeNewBalance(customer.balance + earning, brand)}
      />
      <AmountField {...form.fieldProps} name="amount" label="Amount" />
      <Controller
        control={form.fieldProps.control}
        name="day"
        render={({field, fieldState}) => (
          <DayPicker
            label="Day of the visit"
            value={field.value}
            minDay={shiftDay(today, -MAX_MISSED_BILL_AGE_DAYS)}
            maxDay={today}
            error={fieldState.error?.message}
            readOnly={form.fieldProps.readOnly}
            onChange={field.onChange}
          />
        )}
      />
      <SuggestionField
        {...form.fieldProps}
        name="reason"
        label="Reason"
        suggestions={['Forgot their card', 'No connection', 'Not scanned']}
      />
    </CorrectionLayout>
  );
}

import {correctionEndpoints} from '@stampwell/domain';
import {SuggestionField} from '../../../components/common/SuggestionField';
import {TransactionRow} from '../../../components/common/TransactionRow';
import {AppText} from '../../../components/ui/AppText';
import {ListCard} from '../../../components/ui/ListCard';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {describeEntry} from '../../../utils/describeTransaction';
import {CorrectionLayout} from '../components/CorrectionLayout';
import {describeReversal} from '../describeCorrection';
import {useCorrectionForm} from '../hooks/useCorrectionForm';

const SALE_REASONS = ['Wrong amount', 'Entered twice', 'Sale cancelled'];
const REASONS_BY_TYPE = {
  bill: SALE_REASONS,
  stamp: SALE_REASONS,
  redeem: ['Not handed over', 'Wrong gift', 'Wrong customer'],
  adjust: ['Mistyped', 'Entered twice', 'Wrong customer'],
};

export function ReverseEntryScreen({
  navigation,
  route,
}: RouteProps<'ReverseEntry'>) {
  const {entry} = route.params;
  const brand = useBrand();
  const form = useCorrectionForm(useApi().corrections.reverseTransaction, {
    schema: correctionEndpoints.reverseTransaction.body,
    defaultValues: {reason: ''},
    buildRequest: body => ({
      input: {params: {id: entry.id}, body},
      description: `Reverse: ${describeEntry(entry, brand)}`,
    }),
    savedTitle: 'Entry reversed',
    onSaved: navigation.goBack,
  });

  return (
    <CorrectionLayout
      title="Reverse this entry"
      subtitle={entry.customerName}
      submitLabel="Reverse it"
      isDestructive
      form={form}>
      <ListCard>
        <TransactionRow transaction={entry} />
      </ListCard>
      <AppText color="textMuted">
        {describeReversal(entry, brand)} The history keeps both entries.
      </AppText>
      <SuggestionField
        {...form.fieldProps}
        name="reason"
        label="Reason"
        suggestions={REASONS_BY_TYPE[entry.type]}
      />
    </CorrectionLayout>
  );
}

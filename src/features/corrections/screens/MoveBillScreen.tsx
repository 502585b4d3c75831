import {correctionEndpoints} from '@stampwell/domain';
import {SuggestionField} from '../../../components/common/SuggestionField';
import {TransactionRow} from '../../../components/common/TransactionRow';
import {AppText} from '../../../components/ui/AppText';
import {ListCard} from '../../../components/ui/ListCard';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {describeEntry} from '../../../utils/describeTransaction';
import {CustomerRow} from '../../customers/components/CustomerRow';
import {CorrectionLayout} from '../components/CorrectionLayout';
import {describeRemainder} from '../describeCorrection';
import {useCorrectionForm} from '../hooks/useCorrectionForm';

const formSchema = correctionEndpoints.moveBill.body.pick({reason: true});

export function MoveBillScreen({navigation, route}: RouteProps<'MoveBill'>) {
  const {entry, customer} = route.params;
  const brand = useBrand();
  const form = useCorrectionForm(useApi().corrections.moveBill, {
    schema: formSchema,
    defaultValues: {reason: ''},
    buildRequest: ({reason}) => ({
      input: {params: {id: entry.id}, body: {customerId: customer.id, reason}},
      description: `Move to ${customer.name}: ${describeEntry(entry, brand)}`,
    }),
    savedTitle: 'Bill moved',
    onSaved: () =>
      navigation.popTo('CustomerDetail', {customerId: entry.customerId}),
  });

  return (
    <CorrectionLayout
      title="Move this bill"
      subtitle={entry.customerName}
      submitLabel="Move the bill"
      form={form}>
      <ListCard>
        <TransactionRow transaction={entry} />
      </ListCard>
      <SectionTitle>Moves to</SectionTitle>
      <ListCard>
        <CustomerRow customer={customer} />
      </ListCard>
      <AppText color="textMuted">
        {describeRemainder(entry, brand)} go from one card to the other. The
        bill keeps its day.
      </AppText>
      <SuggestionField
        {...form.fieldProps}
        name="reason"
        label="Reason"
        suggestions={['Wrong card scanned', 'Wrong number typed']}
      />
    </CorrectionLayout>
  );
}

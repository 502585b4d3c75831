import {correctionEndpoints} from '@stampwell/domain';
import {SuggestionField} from '../../../components/common/SuggestionField';
import {Button} from '../../../components/ui/Button';
import {ListCard} from '../../../components/ui/ListCard';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {CustomerRow} from '../../customers/components/CustomerRow';
import {CorrectionLayout} from '../components/CorrectionLayout';
import {EffectList} from '../components/EffectList';
import {describeMerge} from '../describeMerge';
import {useCorrectionForm} from '../hooks/useCorrectionForm';

const formSchema = correctionEndpoints.mergeCustomers.body.pick({reason: true});

export function MergeCustomersScreen({
  navigation,
  route,
}: RouteProps<'MergeCustomers'>) {
  const {customer, duplicate} = route.params;
  const brand = useBrand();
  const form = useCorrectionForm(useApi().corrections.mergeCustomers, {
    schema: formSchema,
    defaultValues: {reason: ''},
    buildRequest: ({reason}) => ({
      input: {
        params: {id: customer.id},
        body: {duplicateId: duplicate.id, reason},
      },
      description: `Merge of ${duplicate.name} into ${customer.name}`,
    }),
    savedTitle: 'Merged',
    clearsCache: true,
    onSaved: () =>
      navigation.popTo('CustomerDetail', {customerId: customer.id}),
  });

  return (
    <CorrectionLayout
      title="Merge two customers"
      submitLabel="Merge them"
      isDestructive
      form={form}>
      <ListCard>
        <CustomerRow
          customer={customer}
          pill={{label: 'Stays', tone: 'success'}}
        />
        <CustomerRow
          customer={duplicate}
          pill={{label: 'Goes', tone: 'danger'}}
        />
        <Button
          label="Keep the other one instead"
          icon="swap-vertical"
          variant="text"
          isDisabled={form.fieldProps.readOnly}
          onPress={() =>
            navigation.setParams({customer: duplicate, duplicate: customer})
          }
        />
      </ListCard>
      <EffectList {...describeMerge(customer, duplicate, brand)} />
      <SuggestionField
        {...form.fieldProps}
        name="reason"
        label="Reason"
        suggestions={['Joined twice', 'New mobile']}
      />
    </CorrectionLayout>
  );
}

import {
  correctionEndpoints,
  formatBalance,
  formatCode,
} from '@stampwell/domain';
import {SuggestionField} from '../../../components/common/SuggestionField';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {CorrectionLayout} from '../components/CorrectionLayout';
import {EffectList} from '../components/EffectList';
import {useCorrectionForm} from '../hooks/useCorrectionForm';

export function ReplaceCardScreen({
  navigation,
  route,
}: RouteProps<'ReplaceCard'>) {
  const {id, name, balance, cardNumber} = route.params.customer;
  const {programType} = useBrand();
  const form = useCorrectionForm(useApi().corrections.replaceCard, {
    schema: correctionEndpoints.replaceCard.body,
    defaultValues: {reason: ''},
    buildRequest: body => ({
      input: {params: {id}, body},
      description: `New card for ${name}`,
    }),
    savedTitle: 'New card ready',
    clearsCache: true,
    onSaved: () => navigation.replace('CustomerCard', {customerId: id}),
  });

  return (
    <CorrectionLayout
      title="Replace the card"
      subtitle={name}
      submitLabel="Issue a new card"
      isDestructive
      form={form}>
      <EffectList
        kept={[
          `Their ${formatBalance(balance, programType)}, gifts and history move to the new card, which you can show them next.`,
        ]}
        lost={[
          `Card ${formatCode(cardNumber)} and its link stop working, in their wallet too.`,
        ]}
      />
      <SuggestionField
        {...form.fieldProps}
        name="reason"
        label="Reason"
        suggestions={['Lost phone', 'Stolen phone', 'Used by someone else']}
      />
    </CorrectionLayout>
  );
}
